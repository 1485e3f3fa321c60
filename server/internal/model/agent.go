package model

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// The plans.
const (
	PlanFree    = "free"
	PlanPremium = "premium"
)

// The limits of the free plan.
const (
	FreeOpenHouseLimit = 3
	FreeVisitorLimit   = 25
)

// LoginMethodPassword is the entry in Agent.LoginMethods for an agent who has a password.
const LoginMethodPassword = "password"

// Agent is an account holder.
type Agent struct {
	ID                     uuid.UUID  `json:"id"`
	AuthUID                string     `json:"authUid"`
	Name                   string     `json:"name"`
	Email                  string     `json:"email"`
	PasswordHash           string     `json:"-"`
	LoginMethods           []string   `json:"loginMethods" gorm:"serializer:json"`
	Brokerage              string     `json:"brokerage,omitempty"`
	PhoneE164              string     `json:"phoneE164,omitempty"`
	PhotoURL               string     `json:"photoUrl,omitempty"`
	LicenseNumber          string     `json:"licenseNumber,omitempty"`
	OfficeAddress          string     `json:"officeAddress,omitempty"`
	ReplyToEmail           string     `json:"replyToEmail,omitempty"`
	KioskPINHash           string     `json:"kioskPinHash,omitempty" gorm:"column:kiosk_pin_hash"`
	Plan                   string     `json:"plan" gorm:"-"`
	PremiumExpiresAt       *time.Time `json:"premiumExpiresAt,omitempty"`
	SubscriptionProductID  string     `json:"subscriptionProductId,omitempty"`
	PublicToken            string     `json:"publicToken"`
	CRMEmail               string     `json:"crmEmail,omitempty"`
	CRMDeliveredAt         *time.Time `json:"crmDeliveredAt,omitempty"`
	CRMError               string     `json:"crmError,omitempty"`
	DeletedOpenHouseMonths []string   `json:"deletedOpenHouseMonths" gorm:"serializer:json"`
	CreatedAt              time.Time  `json:"createdAt"`
	SyncVersion            int64      `json:"syncVersion"`
}

// NewAgent returns an agent without a login method.
func NewAgent(name, email string, now time.Time) Agent {
	id := uuid.New()
	return Agent{
		ID:                     id,
		AuthUID:                id.String(),
		Name:                   name,
		Email:                  email,
		LoginMethods:           []string{},
		PublicToken:            GenerateShortToken(),
		DeletedOpenHouseMonths: []string{},
		CreatedAt:              now,
		SyncVersion:            1,
	}
}

// IsPremium reports whether the agent has Premium at now.
func (a Agent) IsPremium(now time.Time) bool {
	return a.PremiumExpiresAt != nil && a.PremiumExpiresAt.After(now)
}

// WithPlan returns the agent with Plan derived for now.
func (a Agent) WithPlan(now time.Time) Agent {
	a.Plan = PlanFree
	if a.IsPremium(now) {
		a.Plan = PlanPremium
	}
	return a
}

// ContactEmail is the address that visitors see and reply to.
func (a Agent) ContactEmail() string {
	return cmp.Or(a.ReplyToEmail, a.Email)
}
