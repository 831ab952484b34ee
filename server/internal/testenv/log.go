package testenv

import (
	"strings"
	"sync"
	"testing"
)

// Log collects a server's log output. It is safe for concurrent use.
type Log struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (l *Log) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.Write(data)
}

func (l *Log) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.String()
}

// WaitForText blocks until the log contains text.
func (l *Log) WaitForText(t testing.TB, text string) {
	t.Helper()
	WaitUntil(t, "the log contains "+text, func() bool { return strings.Contains(l.String(), text) })
}
