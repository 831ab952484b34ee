package account

import (
	"fmt"
	"net/mail"
	"strings"
	"unicode"

	"reedwell/server/internal/apperror"
)

// NormalizeEmail returns input trimmed and in lower case. It returns apperror.ErrInvalid unless
// that is one bare address, without a name, comment or quotes.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || strings.ContainsFunc(email, isUnprintable) {
		return "", fmt.Errorf("%w: email is not an email address", apperror.ErrInvalid)
	}
	return email, nil
}

func isUnprintable(character rune) bool {
	return character == unicode.ReplacementChar || !unicode.IsPrint(character)
}
