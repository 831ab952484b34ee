// Package plaintext holds the rules for text that other players read.
package plaintext

import (
	"fmt"
	"strings"
	"unicode"

	"reedwell/server/internal/apperror"
)

const brailleBlank = '\u2800'

var invisibleRanges = []*unicode.RangeTable{
	unicode.White_Space, unicode.Cc, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point,
}

// TrimRequired returns value without surrounding white space. If value has no visible character,
// it returns apperror.ErrInvalid naming field.
func TrimRequired(field, value string) (string, error) {
	if !strings.ContainsFunc(value, isVisible) {
		return "", fmt.Errorf("%w: %s must not be blank", apperror.ErrInvalid, field)
	}
	return strings.TrimSpace(value), nil
}

func isVisible(character rune) bool {
	return character != unicode.ReplacementChar && character != brailleBlank && !unicode.In(character, invisibleRanges...)
}
