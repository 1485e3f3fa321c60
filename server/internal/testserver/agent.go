package testserver

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
)

// Password is the password of every test agent.
const Password = "Tr4ck-Leads!"

// Agent is a logged-in client of a Server.
type Agent struct {
	model.Agent
	Server       *Server
	RefreshToken string
	principal    auth.Principal
}

// CreateAgent signs up an agent on the free plan.
func (s *Server) CreateAgent(t testing.TB) *Agent {
	t.Helper()
	body := JSON{"name": "Dana Whitfield", "email": model.GenerateShortToken() + "@larkspur.example", "password": Password}
	return s.AdoptSession(t, Decode[payload.Session](t, s.Request(t, http.MethodPost, "/auth/signup", body)))
}

// CreatePremiumAgent signs up an agent who has Premium for a year.
func (s *Server) CreatePremiumAgent(t testing.TB) *Agent {
	t.Helper()
	agent := s.CreateAgent(t)
	agent.GrantPremium(t)
	return agent
}

// AdoptSession returns a client for the result of a login.
func (s *Server) AdoptSession(t testing.TB, session payload.Session) *Agent {
	t.Helper()
	principal, err := s.Service.Tokens.ParseAccessToken(session.AccessToken)
	require.NoError(t, err)
	return &Agent{Agent: session.Agent, Server: s, RefreshToken: session.RefreshToken, principal: principal}
}

// GrantPremium gives the agent Premium for a year.
func (a *Agent) GrantPremium(t testing.TB) {
	t.Helper()
	require.NoError(t, a.Server.Service.GrantPremium(t.Context(), a.Email, a.Server.Clock.Now().AddDate(1, 0, 0)))
}

// IssueAccessToken returns a token for the agent's session that is valid at the test clock's time.
func (a *Agent) IssueAccessToken(t testing.TB) string {
	t.Helper()
	token, err := a.Server.Service.Tokens.IssueAccessToken(a.principal)
	require.NoError(t, err)
	return token
}

// Request is Server.Request with the agent's token.
func (a *Agent) Request(t testing.TB, method, path string, body any, headers ...string) Response {
	t.Helper()
	return a.Server.Request(t, method, path, body, append([]string{"Authorization", "Bearer " + a.IssueAccessToken(t)}, headers...)...)
}

// Sync returns the page of the change feed after cursor; "" means from the beginning.
func (a *Agent) Sync(t testing.TB, cursor string) payload.SyncPage {
	t.Helper()
	return Decode[payload.SyncPage](t, a.Request(t, http.MethodGet, "/sync?since="+cursor, nil))
}

// CreateListing stores a listing. overrides replace fields of the request body, here and below.
func (a *Agent) CreateListing(t testing.TB, overrides ...JSON) model.Listing {
	t.Helper()
	return putRecord[model.Listing](t, a, "/listings/", JSON{"address": "48 Ridgeline Terrace, Austin"}, overrides)
}

// CreateQuestionSet stores a question set.
func (a *Agent) CreateQuestionSet(t testing.TB, questions ...model.Question) model.QuestionSet {
	t.Helper()
	return putRecord[model.QuestionSet](t, a, "/question-sets/", JSON{"name": "Buyers", "questions": questions}, nil)
}

// CreateEmailTemplate stores an email template.
func (a *Agent) CreateEmailTemplate(t testing.TB, overrides ...JSON) model.EmailTemplate {
	t.Helper()
	body := JSON{"subject": "Thanks for visiting {address}", "body": "Hi {first_name},\n\nThanks for coming.\n\n{agent_name}"}
	return putRecord[model.EmailTemplate](t, a, "/email-templates/", body, overrides)
}

// BuildOpenHouseBody returns the body of an open house that is live: from 30 minutes ago, for 3 hours.
func (a *Agent) BuildOpenHouseBody(listingID uuid.UUID, overrides ...JSON) JSON {
	startsAt := a.Server.Clock.Now().Add(-30 * time.Minute)
	return mergeBodies(JSON{
		"listingId": listingID, "startsAt": startsAt, "endsAt": startsAt.Add(3 * time.Hour),
		"timeZone": "America/Chicago", "sendDelayHours": 0,
	}, overrides)
}

// CreateOpenHouse stores a live open house.
func (a *Agent) CreateOpenHouse(t testing.TB, listingID uuid.UUID, overrides ...JSON) model.OpenHouse {
	t.Helper()
	return putRecord[model.OpenHouse](t, a, "/open-houses/", a.BuildOpenHouseBody(listingID), overrides)
}

// EndOpenHouse ends an open house now.
func (a *Agent) EndOpenHouse(t testing.TB, openHouseID uuid.UUID) model.OpenHouse {
	t.Helper()
	body := JSON{"occurredAt": a.Server.Clock.Now()}
	return Decode[model.OpenHouse](t, a.Request(t, http.MethodPost, "/open-houses/"+openHouseID.String()+"/end", body))
}

// BuildVisitorBody returns the body of a consenting visitor with a unique address.
func (a *Agent) BuildVisitorBody(openHouseID uuid.UUID, overrides ...JSON) JSON {
	return mergeBodies(JSON{
		"openHouseId": openHouseID, "firstName": "Maya", "lastName": "Okafor",
		"email": model.GenerateShortToken() + "@example.com", "answers": JSON{},
		"consent": true, "createdAt": a.Server.Clock.Now(),
	}, overrides)
}

// CreateVisitor stores a kiosk sign-in.
func (a *Agent) CreateVisitor(t testing.TB, openHouseID uuid.UUID, overrides ...JSON) model.Visitor {
	t.Helper()
	return putRecord[model.Visitor](t, a, "/visitors/", a.BuildVisitorBody(openHouseID), overrides)
}

func putRecord[T any](t testing.TB, agent *Agent, collectionPath string, body JSON, overrides []JSON) T {
	t.Helper()
	return Decode[T](t, agent.Request(t, http.MethodPut, collectionPath+uuid.NewString(), mergeBodies(body, overrides)))
}

func mergeBodies(body JSON, overrides []JSON) JSON {
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}
