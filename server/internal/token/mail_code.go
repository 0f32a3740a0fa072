package token

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math"
	"math/big"

	"github.com/google/uuid"

	"roundmate/server/internal/domain"
)

// GenerateMailCode returns domain.MailCodeLength uniformly random digits.
func GenerateMailCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(int64(math.Pow10(domain.MailCodeLength))))
	return fmt.Sprintf("%0*d", domain.MailCodeLength, number), err
}

// HashMailCode returns the stored form of code. The hash is keyed, because a reader of the
// database could otherwise try every code.
func (s Signer) HashMailCode(requestID uuid.UUID, code string) []byte {
	hash := hmac.New(sha256.New, s.secret)
	hash.Write(fmt.Appendf(nil, "roundmate:mail-code:%s:%s", requestID, code))
	return hash.Sum(nil)
}
