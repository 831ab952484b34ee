// Package jsontime provides time types that have the contract's JSON formats and map to columns.
package jsontime

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const timestampLayout = "2006-01-02T15:04:05.000Z"

// Timestamp is an instant with millisecond precision, encoded as RFC 3339 in UTC.
type Timestamp time.Time

// After reports whether t is later than other.
func (t Timestamp) After(other Timestamp) bool {
	return time.Time(t).After(time.Time(other))
}

// MarshalText implements encoding.TextMarshaler.
func (t Timestamp) MarshalText() ([]byte, error) {
	return formatTime(time.Time(t), timestampLayout), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *Timestamp) UnmarshalText(text []byte) error {
	return parseTime(text, time.RFC3339, (*time.Time)(t))
}

// Value implements driver.Valuer.
func (t Timestamp) Value() (driver.Value, error) {
	return time.Time(t), nil
}

// Scan implements sql.Scanner.
func (t *Timestamp) Scan(source any) error {
	return scanTime(source, (*time.Time)(t))
}

// Date is a calendar day, encoded as YYYY-MM-DD.
type Date time.Time

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return formatTime(time.Time(d), time.DateOnly), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error {
	return parseTime(text, time.DateOnly, (*time.Time)(d))
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return time.Time(d), nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	return scanTime(source, (*time.Time)(d))
}

func formatTime(value time.Time, layout string) []byte {
	return value.UTC().AppendFormat(make([]byte, 0, len(layout)), layout)
}

// parseTime refuses a value that formatTime could not return with a four-digit year.
func parseTime(text []byte, layout string, target *time.Time) error {
	value, err := time.Parse(layout, string(text))
	if err != nil {
		return err
	}
	value = value.UTC().Truncate(time.Millisecond)
	if value.Year() < 1 || value.Year() > 9999 {
		return fmt.Errorf("%q is outside the years 0001 to 9999", text)
	}
	*target = value
	return nil
}

func scanTime(source any, target *time.Time) error {
	value, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into a time", source)
	}
	*target = value
	return nil
}
