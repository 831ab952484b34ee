package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"reedwell/server/internal/apitest"
	"reedwell/server/internal/httpapi"
	"reedwell/server/internal/testenv"
)

func deleteAccount(player *apitest.Client) {
	player.Delete("/account").RequireStatus(http.StatusNoContent)
}

func TestDisplayNameIsStoredTrimmed(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.SetDisplayName("  " + specialText + "\n").RequireStatus(http.StatusOK)

	assert.Equal(t, specialText, apitest.Decode[httpapi.Profile](player.Get("/profile")).DisplayName)
}

func TestDisplayNameHasAtMostOneHundredCodePoints(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.SetDisplayName(strings.Repeat(emoji, 100)).RequireStatus(http.StatusOK)
	message := player.SetDisplayName(strings.Repeat("a", 101)).RequireError(http.StatusBadRequest, "invalid_request")

	assert.Regexp(t, "displayName.*100", message)
}

func TestBlankDisplayNameIsRefused(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.SetDisplayName(" \t").RequireError(http.StatusBadRequest, "invalid_request")
}

func TestDisplayNameOfDeletedAccountsIsRefused(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	player.SetDisplayName(" deleted PLAYER ").RequireError(http.StatusBadRequest, "invalid_request")
}

func TestProfileUpdateCannotGrantModeratorRights(t *testing.T) {
	player := startServer(t).CreatePlayer(t)

	response := player.Send(http.MethodPatch, "/profile", object{"displayName": "Marta", "isModerator": true})

	response.RequireError(http.StatusBadRequest, "invalid_request")
	assert.Equal(t, player.Profile, apitest.Decode[httpapi.Profile](player.Get("/profile")))
}

func TestProfileUpdateDoesNotChangeOtherAccounts(t *testing.T) {
	server := startServer(t)
	other := server.CreatePlayer(t)

	server.CreateAuthor(t, "Marta")

	assert.Equal(t, other.Profile, apitest.Decode[httpapi.Profile](other.Get("/profile")))
}

func TestAccountDeletionLeavesNoRowOfTheAccount(t *testing.T) {
	server := startServer(t)
	player, other := server.CreateAuthor(t, "Marta"), server.CreateAuthor(t, "Other")
	player.Push(apitest.NewJournal())
	player.UploadRecording("audio", nil)
	player.CreateThread("Title", "Body")
	player.ReportPost(other.CreateThread("Title", "Body"), "spam")
	player.BlockAuthor(other)
	other.BlockAuthor(player)

	deleteAccount(player)

	dump := server.DumpDatabase(t)
	assert.Contains(t, dump, other.Profile.ID.String())
	for _, identifier := range []string{player.Profile.ID.String(), player.Profile.Email, "Marta"} {
		assert.NotContains(t, dump, identifier)
	}
}

func TestAccountDeletionEndsTheTokensOfEveryDevice(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(t, playerEmail), server.SignIn(t, playerEmail)

	deleteAccount(phone)

	tablet.Get("/profile").RequireStatus(http.StatusUnauthorized)
	tablet.SendRefresh(tablet.Refresh).RequireStatus(http.StatusUnauthorized)
}

func TestAccountDeletionLeavesOtherAccountsRecords(t *testing.T) {
	server := startServer(t)
	player, other := server.CreatePlayer(t), server.CreatePlayer(t)
	journal := apitest.NewJournal()
	player.Push(journal)
	other.Push(journal)

	deleteAccount(player)

	assert.Equal(t, journal, other.Pull().Changes)
}

func TestAccountDeletionRemovesOnlyItsOwnAudio(t *testing.T) {
	server := startServer(t)
	player, other := server.CreatePlayer(t), server.CreatePlayer(t)
	player.UploadRecording("audio", nil)
	otherRecording := other.UploadRecording("audio", nil)

	deleteAccount(player)

	testenv.WaitUntil(t, "one file is left", func() bool { return len(server.ListMediaFiles(t)) == 1 })
	other.Download(otherRecording).RequireStatus(http.StatusOK)
}

func TestAccountDeletionAnonymisesPosts(t *testing.T) {
	server := startServer(t)
	author := server.CreateAuthor(t, "Marta")
	expected := author.CreateThread("Title", "Body")

	deleteAccount(author)

	expected.AuthorID, expected.AuthorDisplay = nil, "Deleted player"
	actual := server.NewClient(t).ListPosts(expected.ID, "")
	assert.Equal(t, []httpapi.Post{expected}, actual.Posts)
	assert.Equal(t, "Deleted player", actual.Thread.AuthorDisplay)
}

func TestAccountDeletionDuringWritesLeavesNothing(t *testing.T) {
	server := startServer(t)
	player := server.CreatePlayer(t)
	recording := player.PushRecording(nil)

	countByStatus := sendConcurrently(21, func(index int) apitest.Response {
		switch {
		case index == 10:
			return player.Delete("/account")
		case index%2 == 0:
			return player.Post("/sync/push", object{"changes": apitest.NewJournal()})
		default:
			return player.Upload(recording, strings.NewReader("audio"))
		}
	})

	assert.NotContains(t, countByStatus, http.StatusInternalServerError)
	assert.NotContains(t, server.DumpDatabase(t), player.Profile.ID.String())
	waitUntilNoMediaFiles(t, server)
}

func TestSignInAfterAccountDeletionStartsAnEmptyAccount(t *testing.T) {
	server := startServer(t)
	player := server.SignIn(t, playerEmail)
	player.Push(apitest.NewJournal())

	deleteAccount(player)

	assert.Zero(t, server.SignIn(t, playerEmail).Pull().Cursor)
}
