package apitest

import (
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"reedwell/server/api"
	"reedwell/server/internal/httpapi"
)

// Changes holds records by table name.
type Changes = map[string][]Object

// PullPage is the contract's PullPage, with untyped records.
type PullPage struct {
	Changes    Changes
	Cursor     int
	Checkpoint string
	HasMore    bool
}

// ListTableNames returns the synced tables of the contract.
func ListTableNames() []string {
	return slices.Sorted(maps.Keys(api.Schema("PulledChanges").Properties))
}

// NewRecord returns the contract's example for a table, with a new id and with overrides.
func NewRecord(tableName string, overrides Object) Object {
	example := api.Schema("PulledChanges").Properties[tableName].Value.Items.Value.Example.(Object)
	if tableName != "settings" {
		example = WithFields(example, Object{"id": uuid.NewString()})
	}
	return WithFields(example, overrides)
}

// NewRecords returns recordCount records for a table.
func NewRecords(tableName string, recordCount int) []Object {
	records := make([]Object, recordCount)
	for index := range records {
		records[index] = NewRecord(tableName, nil)
	}
	return records
}

// NewJournal returns one record for each table.
func NewJournal() Changes {
	journal := Changes{}
	for _, tableName := range ListTableNames() {
		journal[tableName] = NewRecords(tableName, 1)
	}
	return journal
}

// WithFields returns a copy of record with overrides.
func WithFields(record, overrides Object) Object {
	changed := maps.Clone(record)
	maps.Copy(changed, overrides)
	return changed
}

// Push sends changes and returns the rejected records.
func (c *Client) Push(changes any) []httpapi.RejectedRecord {
	c.t.Helper()
	response := c.Post("/sync/push", Object{"changes": changes})
	return Decode[httpapi.PushResult](response.RequireStatus(http.StatusOK)).Rejected
}

// PushRecords sends records of one table, and fails the test if one is rejected.
func (c *Client) PushRecords(tableName string, records ...Object) {
	c.t.Helper()
	require.Empty(c.t, c.Push(Changes{tableName: records}))
}

// SendPull asks for the page after previous. The zero page asks for the first.
func (c *Client) SendPull(previous PullPage) Response {
	c.t.Helper()
	path := fmt.Sprintf("/sync/pull?since=%d", previous.Cursor)
	if previous.Checkpoint != "" {
		path += "&checkpoint=" + previous.Checkpoint
	}
	return c.Get(path)
}

// PullAfter returns the page after previous.
func (c *Client) PullAfter(previous PullPage) PullPage {
	c.t.Helper()
	return Decode[PullPage](c.SendPull(previous).RequireStatus(http.StatusOK))
}

// Pull returns the first page.
func (c *Client) Pull() PullPage {
	c.t.Helper()
	return c.PullAfter(PullPage{})
}

// PullRecord returns the only record of a table.
func (c *Client) PullRecord(tableName string) Object {
	c.t.Helper()
	records := c.Pull().Changes[tableName]
	require.Len(c.t, records, 1)
	return records[0]
}

// PushRecording pushes and returns a new recording.
func (c *Client) PushRecording(overrides Object) Object {
	c.t.Helper()
	recording := NewRecord("recordings", overrides)
	c.PushRecords("recordings", recording)
	return recording
}

// Upload sends the audio of recording.
func (c *Client) Upload(recording Object, content io.Reader) Response {
	c.t.Helper()
	return c.Send(http.MethodPut, BuildMediaPath(recording), content)
}

// UploadRecording pushes a new recording, uploads content as its audio, and returns the recording.
func (c *Client) UploadRecording(content string, overrides Object) Object {
	c.t.Helper()
	recording := c.PushRecording(overrides)
	c.Upload(recording, strings.NewReader(content)).RequireStatus(http.StatusOK)
	return recording
}

// Download asks for the audio of recording.
func (c *Client) Download(recording Object) Response {
	c.t.Helper()
	return c.Get(BuildMediaPath(recording))
}

// BuildMediaPath returns the path of a recording's audio.
func BuildMediaPath(recording Object) string {
	return fmt.Sprintf("/media/%s", recording["id"])
}
