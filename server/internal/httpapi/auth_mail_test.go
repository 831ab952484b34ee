package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"reedwell/server/internal/apitest"
)

func TestMailIsRetriedAfterATemporarySMTPFailure(t *testing.T) {
	server := startServer(t)
	client := server.NewClient(t)
	server.Mailbox.FailureCode.Store(451)
	client.RequestCode(playerEmail).RequireStatus(http.StatusNoContent)
	server.Log.WaitForText(t, "job failed")

	server.Mailbox.FailureCode.Store(0)

	client.VerifyCode(playerEmail, server.Mailbox.ReceiveLoginCode(t)).RequireStatus(http.StatusOK)
}

func TestMailIsNotRetriedAfterAPermanentSMTPFailure(t *testing.T) {
	server := startServer(t)
	server.Mailbox.FailureCode.Store(550)

	server.NewClient(t).RequestCode(playerEmail)

	server.Log.WaitForText(t, "skip retry")
}

func TestMailIsSentWithTheConfiguredCredentials(t *testing.T) {
	server := startServer(t, apitest.Environment{"SMTP_USERNAME": "reedwell", "SMTP_PASSWORD": "secret"})

	server.NewClient(t).RequestCode(playerEmail)

	assert.Equal(t, "reedwell:secret", server.Mailbox.ReceiveMail(t).Credentials)
}

func TestMailIsNeverSentUnencryptedWhenTLSIsConfigured(t *testing.T) {
	t.Parallel()
	for tlsMode, expectedError := range map[string]string{
		"starttls": "does not support STARTTLS",
		"tls":      "does not look like a TLS handshake",
	} {
		t.Run(tlsMode, func(t *testing.T) {
			server := startServer(t, apitest.Environment{"SMTP_TLS": tlsMode})

			server.NewClient(t).RequestCode(playerEmail)

			server.Log.WaitForText(t, expectedError)
		})
	}
}
