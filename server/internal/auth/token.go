package auth

import (
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/platform"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 90 * 24 * time.Hour

	accessAudience  = "access"
	refreshAudience = "refresh"
)

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	// Generation numbers a session's refresh tokens from 1.
	Generation int `json:"gen,omitempty"`
}

// IssueTokens returns an access token and the refresh token of generation for a session.
func IssueTokens(dependencies *platform.Dependencies, sessionID uuid.UUID, generation int) (api.Tokens, error) {
	accessToken, accessErr := signToken(dependencies, tokenClaims{SessionID: sessionID}, accessAudience, accessTokenLifetime)
	refreshClaims := tokenClaims{SessionID: sessionID, Generation: generation}
	refreshToken, refreshErr := signToken(dependencies, refreshClaims, refreshAudience, refreshTokenLifetime)
	return api.Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, errors.Join(accessErr, refreshErr)
}

func signToken(dependencies *platform.Dependencies, claims tokenClaims, audience string, lifetime time.Duration) (string, error) {
	claims.Audience = jwt.ClaimStrings{audience}
	claims.ExpiresAt = jwt.NewNumericDate(dependencies.Now().Add(lifetime))
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(dependencies.JWTSecret)
}

func parseToken(dependencies *platform.Dependencies, token, audience string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return dependencies.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(dependencies.Now),
	)
	return claims, err
}
