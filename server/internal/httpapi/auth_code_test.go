package httpapi_test

import (
	"encoding/hex"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/httpapi"
)

func TestFirstSignInCreatesAnOrdinaryAccountWithoutDisplayName(t *testing.T) {
	player := startServer(t).SignIn(t, playerEmail)

	actual := apitest.Decode[httpapi.Profile](player.Get("/profile"))

	assert.Equal(t, httpapi.Profile{ID: player.Profile.ID, Email: playerEmail}, actual)
}

func TestLoginCodeMailHasTheCodeAsTextAndAsHTML(t *testing.T) {
	server := startServer(t)
	server.NewClient(t).RequestCode(playerEmail)

	received := server.Mailbox.ReceiveMail(t)

	assert.Equal(t, []string{playerEmail}, received.Recipients)
	message, err := gomail.EMLToMsgFromString(received.Source)
	require.NoError(t, err)
	code := message.GetGenHeader(gomail.HeaderSubject)[0][:6]
	var contentTypes []gomail.ContentType
	for _, part := range message.GetParts() {
		content, err := part.GetContent()
		require.NoError(t, err)
		assert.Contains(t, string(content), code)
		contentTypes = append(contentTypes, part.GetContentType())
	}
	assert.Equal(t, []gomail.ContentType{gomail.TypeTextPlain, gomail.TypeTextHTML}, contentTypes)
}

func TestEmailCaseAndSurroundingSpaceGiveOneAccount(t *testing.T) {
	server := startServer(t)

	first := server.SignIn(t, " Player@Example.com ")
	second := server.SignIn(t, "player@example.com")

	assert.Equal(t, first.Profile, second.Profile)
}

func TestLoginCodePastedWithASpaceIsAccepted(t *testing.T) {
	client := startServer(t).NewClient(t)
	code := client.ObtainCode(playerEmail)

	client.VerifyCode(playerEmail, code[:3]+" "+code[3:]).RequireStatus(http.StatusOK)
}

func TestInvalidEmailIsRefused(t *testing.T) {
	client := startServer(t).NewClient(t)

	for _, email := range []string{
		"", " ", "player", "player@", "a@example.com, b@example.com", "Player <player@example.com>",
		"player@example.com\r\nBcc: other@example.com", "pla\x00yer@example.com", "pla\u200Byer@example.com",
	} {
		message := client.RequestCode(email).RequireError(http.StatusBadRequest, "invalid_request")
		assert.Contains(t, message, "email", "%q", email)
	}
}

func TestLoginCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	client := startServer(t).NewClient(t)
	code := client.ObtainCode(playerEmail)

	actual := sendConcurrently(20, func(int) apitest.Response { return client.VerifyCode(playerEmail, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 19}, actual)
}

func TestLoginCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	client := server.NewClient(t)
	firstCode := client.ObtainCode("first@example.com")
	secondCode := client.ObtainCode("second@example.com")

	server.Clock.Advance(10*time.Minute - time.Second)
	client.VerifyCode("first@example.com", firstCode).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	client.VerifyCode("second@example.com", secondCode).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestLoginCodeSurvivesFourWrongAttempts(t *testing.T) {
	client := startServer(t).NewClient(t)
	code := client.ObtainCode(playerEmail)

	sendConcurrently(4, func(int) apitest.Response { return client.VerifyCode(playerEmail, "wrong") })

	client.VerifyCode(playerEmail, code).RequireStatus(http.StatusOK)
}

func TestFiveWrongAttemptsEndALoginCode(t *testing.T) {
	client := startServer(t).NewClient(t)
	code := client.ObtainCode(playerEmail)

	sendConcurrently(5, func(int) apitest.Response { return client.VerifyCode(playerEmail, "wrong") })

	client.VerifyCode(playerEmail, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestNewLoginCodeReplacesTheEarlierOne(t *testing.T) {
	client := startServer(t).NewClient(t)
	earlierCode := client.ObtainCode(playerEmail)
	laterCode := client.ObtainCode(playerEmail)

	client.VerifyCode(playerEmail, laterCode).RequireStatus(http.StatusOK)
	client.VerifyCode(playerEmail, earlierCode).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestLoginCodeOfAnotherAddressIsRefused(t *testing.T) {
	client := startServer(t).NewClient(t)
	code := client.ObtainCode("other@example.com")

	client.VerifyCode(playerEmail, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestSignInResponsesDoNotRevealWhetherAnAccountExists(t *testing.T) {
	server := startServer(t)
	server.SignIn(t, playerEmail)
	client := server.NewClient(t)
	attemptSignIn := func(email string) []any {
		requested, verified := client.RequestCode(email), client.VerifyCode(email, "wrong")
		return []any{requested.Status, requested.Body, verified.Status, verified.Body}
	}

	assert.Equal(t, attemptSignIn(playerEmail), attemptSignIn("unknown@example.com"))
}

func TestCodesAndTokensAreNeitherStoredNorLogged(t *testing.T) {
	server := startServer(t)
	client := server.NewClient(t)
	code := client.ObtainCode(playerEmail)
	first := apitest.Decode[httpapi.AuthSession](client.VerifyCode(playerEmail, code))
	client.AuthSession = first
	client.RefreshTokens()
	client.Subscribe()

	output := server.DumpDatabase(t) + server.Log.String()

	for _, secret := range []string{code, first.Token, first.Refresh, client.Token, client.Refresh} {
		assert.NotRegexp(t, `\W`+regexp.QuoteMeta(secret)+`\W`, output)
		assert.NotContains(t, output, hex.EncodeToString([]byte(secret)), "bytea columns are dumped as hex")
	}
}
