package api_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

var pinResetCodePattern = regexp.MustCompile(`\d{6}`)

func requestPINResetCode(t *testing.T, agent *testserver.Agent) string {
	t.Helper()
	require.Equal(t, http.StatusNoContent, agent.Request(t, http.MethodPost, "/account/pin-reset-code", nil).Status)
	messages := agent.Server.SMTP.ListMessages()
	return pinResetCodePattern.FindString(messages[len(messages)-1].Text)
}

func requestPINReset(t *testing.T, agent *testserver.Agent, field, value string) testserver.Response {
	t.Helper()
	return agent.Request(t, http.MethodPost, "/account/pin-reset", testserver.JSON{field: value, "kioskPinHash": "new-hash"})
}

func TestPINResetAcceptsPassword(t *testing.T) {
	t.Parallel()
	response := requestPINReset(t, testserver.Start(t).CreateAgent(t), "password", testserver.Password)

	assert.Equal(t, "new-hash", testserver.Decode[model.Agent](t, response).KioskPINHash)
}

func TestPINResetRequiresPasswordOrCode(t *testing.T) {
	t.Parallel()
	response := requestPINReset(t, testserver.Start(t).CreateAgent(t), "code", "")

	testserver.RequireError(t, response, http.StatusUnprocessableEntity, "validation_failed")
}

func TestPINResetAcceptsEmailedCodeOnce(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	code := requestPINResetCode(t, agent)

	response := requestPINReset(t, agent, "code", code[:3]+" "+code[3:])

	assert.Equal(t, "new-hash", testserver.Decode[model.Agent](t, response).KioskPINHash)
	testserver.RequireError(t, requestPINReset(t, agent, "code", code), http.StatusForbidden, "wrong_code")
}

func TestPINResetRefusesCodeOfAnotherAgent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestPINResetCode(t, server.CreateAgent(t))

	testserver.RequireError(t, requestPINReset(t, server.CreateAgent(t), "code", code), http.StatusForbidden, "wrong_code")
}

func TestPINResetCodeExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	code := requestPINResetCode(t, agent)

	agent.Server.Clock.Advance(15 * time.Minute)

	testserver.RequireError(t, requestPINReset(t, agent, "code", code), http.StatusForbidden, "wrong_code")
}

func TestPINResetRefusesEvenANewCodeAfterFiveWrongCodes(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	for range 5 {
		testserver.RequireError(t, requestPINReset(t, agent, "code", "000000"), http.StatusForbidden, "wrong_code")
	}

	response := requestPINReset(t, agent, "code", requestPINResetCode(t, agent))

	testserver.RequireError(t, response, http.StatusTooManyRequests, "rate_limited")
}

func TestPINResetCodeIsEmailedAtMostFiveTimes(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	for range 5 {
		requestPINResetCode(t, agent)
	}

	testserver.RequireError(t, agent.Request(t, http.MethodPost, "/account/pin-reset-code", nil), http.StatusTooManyRequests, "rate_limited")
}
