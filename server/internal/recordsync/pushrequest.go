package recordsync

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"reedwell/server/internal/apperror"
)

// maxPushRecords also keeps an upsert below PostgreSQL's 65,535 parameters.
const maxPushRecords = 1000

var errTooManyRecords = fmt.Errorf("%w: a push may have at most %d records", apperror.ErrTooLarge, maxPushRecords)

// Change is one pushed record, not yet validated.
type Change struct {
	tableName string
	data      json.RawMessage
}

// ReadChanges reads the contract's PushRequest from body. It goes token by token, so that it stops
// at the first record above the limit instead of allocating millions.
func ReadChanges(body io.Reader) ([]Change, error) {
	// On a stream, json.Decoder rescans white space after every short read, in quadratic time.
	data, err := io.ReadAll(body)
	if err != nil {
		return nil, err
	}
	changes, err := decodePushRequest(json.NewDecoder(bytes.NewReader(data)))
	if err != nil && !errors.Is(err, apperror.ErrTooLarge) {
		return nil, fmt.Errorf("%w: the body is not a PushRequest: %w", apperror.ErrInvalid, err)
	}
	return changes, err
}

func decodePushRequest(decoder *json.Decoder) (changes []Change, err error) {
	if err := expectTokens(decoder, json.Delim('{'), "changes", json.Delim('{')); err != nil {
		return nil, err
	}
	for decoder.More() {
		if changes, err = appendTableChanges(changes, decoder); err != nil {
			return nil, err
		}
	}
	if err := expectTokens(decoder, json.Delim('}'), json.Delim('}')); err != nil {
		return nil, err
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return nil, errors.New("expected the end of the body")
	}
	return changes, nil
}

// appendTableChanges reads one `"table": [records]` member.
func appendTableChanges(changes []Change, decoder *json.Decoder) ([]Change, error) {
	token, err := decoder.Token()
	if err != nil {
		return nil, err
	}
	tableName, _ := token.(string)
	if _, ok := tables[tableName]; !ok {
		return nil, fmt.Errorf("unknown table %.100q", tableName)
	}
	if err := expectTokens(decoder, json.Delim('[')); err != nil {
		return nil, err
	}
	for decoder.More() {
		if len(changes) == maxPushRecords {
			return nil, errTooManyRecords
		}
		change := Change{tableName: tableName}
		if err := decoder.Decode(&change.data); err != nil {
			return nil, err
		}
		changes = append(changes, change)
	}
	return changes, expectTokens(decoder, json.Delim(']'))
}

func expectTokens(decoder *json.Decoder, expectedTokens ...json.Token) error {
	for _, expected := range expectedTokens {
		actual, err := decoder.Token()
		if err != nil {
			return err
		}
		if actual != expected {
			return fmt.Errorf("expected %q before byte %d", expected, decoder.InputOffset())
		}
	}
	return nil
}
