package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"reedwell/server/internal/httpapi"
)

// SendThread asks to start a thread with a new id.
func (c *Client) SendThread(title, body string) Response {
	c.t.Helper()
	return c.Post("/threads", Object{"id": uuid.New(), "title": title, "body": body})
}

// CreateThread starts a thread and returns its first post.
func (c *Client) CreateThread(title, body string) httpapi.Post {
	c.t.Helper()
	return Decode[httpapi.Post](c.SendThread(title, body).RequireStatus(http.StatusCreated))
}

// SendReply asks to add a reply with a new id.
func (c *Client) SendReply(threadID uuid.UUID, body string) Response {
	c.t.Helper()
	return c.Post(BuildPostsPath(threadID), Object{"id": uuid.New(), "body": body})
}

// CreateReply adds a reply and returns it.
func (c *Client) CreateReply(threadID uuid.UUID, body string) httpapi.Post {
	c.t.Helper()
	return Decode[httpapi.Post](c.SendReply(threadID, body).RequireStatus(http.StatusCreated))
}

// ListThreads returns a page of threads. rawQuery may be empty.
func (c *Client) ListThreads(rawQuery string) httpapi.ThreadPage {
	c.t.Helper()
	return Decode[httpapi.ThreadPage](c.Get("/threads?" + rawQuery).RequireStatus(http.StatusOK))
}

// ListTitles returns the titles that ListThreads finds.
func (c *Client) ListTitles(rawQuery string) []string {
	c.t.Helper()
	var titles []string
	for _, thread := range c.ListThreads(rawQuery).Threads {
		titles = append(titles, thread.Title)
	}
	return titles
}

// ListPosts returns a page of a thread. rawQuery may be empty.
func (c *Client) ListPosts(threadID uuid.UUID, rawQuery string) httpapi.PostPage {
	c.t.Helper()
	return Decode[httpapi.PostPage](c.Get(BuildPostsPath(threadID) + "?" + rawQuery).RequireStatus(http.StatusOK))
}

// ListReports returns a page of reported posts. rawQuery may be empty.
func (c *Client) ListReports(rawQuery string) httpapi.ReportPage {
	c.t.Helper()
	return Decode[httpapi.ReportPage](c.Get("/reports?" + rawQuery).RequireStatus(http.StatusOK))
}

// ListBlockedAuthors returns a page of blocked authors. rawQuery may be empty.
func (c *Client) ListBlockedAuthors(rawQuery string) httpapi.BlockedAuthorPage {
	c.t.Helper()
	return Decode[httpapi.BlockedAuthorPage](c.Get("/blocks?" + rawQuery).RequireStatus(http.StatusOK))
}

// DeletePost deletes a post of the device's account.
func (c *Client) DeletePost(post httpapi.Post) {
	c.t.Helper()
	c.Delete(BuildPostPath(post)).RequireStatus(http.StatusNoContent)
}

// HidePost hides a post as a moderator.
func (c *Client) HidePost(post httpapi.Post) {
	c.t.Helper()
	c.Post(BuildPostPath(post)+"/hide", nil).RequireStatus(http.StatusNoContent)
}

// UnhidePost shows a post again as a moderator.
func (c *Client) UnhidePost(post httpapi.Post) {
	c.t.Helper()
	c.Post(BuildPostPath(post)+"/unhide", nil).RequireStatus(http.StatusNoContent)
}

// ReportPost reports a post.
func (c *Client) ReportPost(post httpapi.Post, reason httpapi.ReportReason) {
	c.t.Helper()
	c.Post(BuildPostPath(post)+"/report", Object{"reason": reason}).RequireStatus(http.StatusNoContent)
}

// BlockAuthor blocks the account of another device.
func (c *Client) BlockAuthor(author *Client) {
	c.t.Helper()
	c.Send(http.MethodPut, "/blocks/"+author.Profile.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

// BuildPostsPath returns the path of a thread's posts.
func BuildPostsPath(threadID uuid.UUID) string {
	return "/threads/" + threadID.String() + "/posts"
}

// BuildPostPath returns the path of one post.
func BuildPostPath(post httpapi.Post) string {
	return "/posts/" + post.ID.String()
}
