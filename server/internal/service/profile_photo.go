package service

import (
	"context"
	"io"

	"github.com/google/uuid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/store"
)

// UploadProfilePhoto replaces the agent's photo.
func (s *Service) UploadProfilePhoto(ctx context.Context, agentID uuid.UUID, source io.ReadSeeker) (model.Agent, error) {
	files, err := s.Media.SavePhoto(ctx, source)
	if err != nil {
		return model.Agent{}, err
	}
	photoURL := model.Photo{StoragePath: files.StoragePath}.URLPath(model.PhotoThumbnail)
	// A disconnect must not leave the files without their row.
	agent, err := s.setProfilePhotoURL(context.WithoutCancel(ctx), agentID, photoURL)
	s.discardUnusedUpload(model.ParseStoragePath(photoURL), model.ParseStoragePath(agent.PhotoURL), err)
	return agent, err
}

// DeleteProfilePhoto removes the agent's photo and its files.
func (s *Service) DeleteProfilePhoto(ctx context.Context, agentID uuid.UUID) (model.Agent, error) {
	return s.setProfilePhotoURL(ctx, agentID, "")
}

func (s *Service) setProfilePhotoURL(ctx context.Context, agentID uuid.UUID, photoURL string) (model.Agent, error) {
	var previousURL string
	agent, err := s.updateAgent(ctx, agentID, func(tx *store.Transaction) error {
		previousURL, tx.Agent.PhotoURL = tx.Agent.PhotoURL, photoURL
		return nil
	})
	if err == nil {
		s.discardPhotoFiles(model.ParseStoragePath(previousURL))
	}
	return agent, err
}
