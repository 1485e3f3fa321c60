package service

import (
	"github.com/google/uuid"

	"doorbook/server/internal/model"
)

// deriveLinkToken is not random, so a record that a device uploads again after a database restore keeps
// the link on its printed signs.
func (s *Service) deriveLinkToken(agentID, recordID uuid.UUID) string {
	return model.DeriveShortToken(s.Config.JWTSecret, "link "+agentID.String()+" "+recordID.String())
}
