package fakeidentity

import (
	"crypto/rsa"
	"encoding/json"
	"maps"
	"net/http"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/golang-jwt/jwt/v5"

	"doorbook/server/internal/auth"
	"doorbook/server/internal/model"
)

const (
	idTokenLifetime = 10 * time.Minute
	subjectLength   = 24
)

// SignClaims returns an ID token that names the provider's published key and is signed with key.
func SignClaims(claims jwt.MapClaims, key *rsa.PrivateKey) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = signingKeyID
	return token.SignedString(key)
}

func (p *Provider) listKeys(response http.ResponseWriter, _ *http.Request) {
	key := jose.JSONWebKey{Key: p.signingKey.Public(), KeyID: signingKeyID, Algorithm: string(jose.RS256), Use: "sig"}
	writeJSON(response, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{key}})
}

func (p *Provider) exchangeCode(response http.ResponseWriter, request *http.Request) {
	name, code := request.PathValue("provider"), request.PostFormValue("code")
	if !p.isClientAuthenticated(name, request) {
		writeError(response, "invalid_client")
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	given := p.consentsByCode[code]
	delete(p.consentsByCode, code)
	if given.provider != name || given.redirectURI != request.PostFormValue("redirect_uri") {
		writeError(response, "invalid_grant")
		return
	}
	idToken, err := p.SignIDToken(p.buildClaims(given))
	if err != nil {
		http.Error(response, err.Error(), http.StatusInternalServerError)
		return
	}
	body := map[string]any{"access_token": model.GenerateToken(), "token_type": "Bearer", "expires_in": 3600, "id_token": idToken}
	if name == model.ProviderApple {
		refreshToken := model.GenerateToken()
		p.appleGrants[refreshToken], body["refresh_token"] = given.email, refreshToken
	}
	writeJSON(response, http.StatusOK, body)
}

// buildClaims gives Apple's tokens no name, and email_verified as a string.
func (p *Provider) buildClaims(given consent) jwt.MapClaims {
	claims := jwt.MapClaims{
		"iss":            p.baseURL + "/" + given.provider,
		"aud":            clientIDs[given.provider],
		"sub":            auth.HashToken(given.provider + given.email)[:subjectLength],
		"iat":            p.now().Unix(),
		"exp":            p.now().Add(idTokenLifetime).Unix(),
		"nonce":          given.nonce,
		"email":          given.email,
		"email_verified": "true",
	}
	if given.provider == model.ProviderGoogle {
		claims["email_verified"], claims["name"] = true, given.deriveName()
	}
	return claims
}

// revokeGrant revokes every token of the token's user. An unknown token is no error.
func (p *Provider) revokeGrant(response http.ResponseWriter, request *http.Request) {
	if p.IsRevocationUnavailable.Load() {
		response.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	if !p.isClientAuthenticated(model.ProviderApple, request) {
		writeError(response, "invalid_client")
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	email := p.appleGrants[request.PostFormValue("token")]
	maps.DeleteFunc(p.appleGrants, func(_, grantEmail string) bool { return grantEmail == email })
}

// isClientAuthenticated expects a shared secret for Google, and an ES256 JWT for Apple.
func (p *Provider) isClientAuthenticated(name string, request *http.Request) bool {
	clientID, clientSecret := request.PostFormValue("client_id"), request.PostFormValue("client_secret")
	if clientID != clientIDs[name] {
		return false
	}
	if name == model.ProviderGoogle {
		return clientSecret == googleClientSecret
	}
	token, err := jwt.Parse(clientSecret, func(*jwt.Token) (any, error) { return p.appleClientKey.Public(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}), jwt.WithIssuer(appleTeamID), jwt.WithSubject(clientID),
		jwt.WithAudience("https://appleid.apple.com"), jwt.WithExpirationRequired(), jwt.WithTimeFunc(p.now))
	return err == nil && token.Header["kid"] == appleKeyID
}

func writeError(response http.ResponseWriter, errorCode string) {
	writeJSON(response, http.StatusBadRequest, map[string]string{"error": errorCode})
}

func writeJSON(response http.ResponseWriter, status int, body any) {
	response.Header().Set("Content-Type", "application/json")
	response.WriteHeader(status)
	_ = json.NewEncoder(response).Encode(body) // A write error means that the client has disconnected.
}
