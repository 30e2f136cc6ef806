package auth

import (
	"context"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"sitehour/server/internal/problem"
)

// maxPasswordBytes is bcrypt's limit, past which it would compare only a prefix.
const maxPasswordBytes = 72

// hashingSlots leaves processors free for other requests during a burst of sign-ins.
var hashingSlots = semaphore.NewWeighted(int64(max(2, runtime.GOMAXPROCS(0)/2)))

// withHashingSlot runs work, which calls bcrypt, once a slot is free.
func withHashingSlot(ctx context.Context, work func() error) error {
	if err := hashingSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer hashingSlots.Release(1)
	return work()
}

func checkPasswordLength(field, password string) error {
	if len(password) > maxPasswordBytes {
		return problem.InvalidField(field, "too_long", "%s is longer than %d bytes", field, maxPasswordBytes)
	}
	return nil
}

// HashPassword returns the bcrypt hash of password.
func HashPassword(password string, cost int) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	return string(hash), err
}

// matchesPassword takes as long for a nil hash as for a real one, so that timing does not reveal
// which addresses have an account.
func matchesPassword(hash *string, password string, cost int) bool {
	if hash == nil {
		_, _ = HashPassword(password, cost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil
}
