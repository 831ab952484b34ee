package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"reedwell/server/internal/community"
)

func (h *Handlers) ListThreads(c *gin.Context, params ListThreadsParams) {
	var searchText string
	if params.Query != nil {
		searchText = *params.Query
	}
	pageRequest := toPageRequest(params.Cursor, params.Limit)
	page, err := h.Community.ListThreads(c.Request.Context(), getCaller(c), searchText, pageRequest)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, ThreadPage{Threads: mapSlice(page.Items, toThread), NextCursor: page.NextCursor})
}

func (h *Handlers) CreateThread(c *gin.Context) {
	var request NewThread
	if !bindJSON(c, &request) {
		return
	}
	post, err := h.Community.CreateThread(c.Request.Context(), getCaller(c), request.ID, request.Title, request.Body)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusCreated, toPost(post))
}

func (h *Handlers) ListPosts(c *gin.Context, threadID ThreadID, params ListPostsParams) {
	pageRequest := toPageRequest(params.Cursor, params.Limit)
	thread, page, err := h.Community.ListPosts(c.Request.Context(), getCaller(c), threadID, pageRequest)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, PostPage{
		Thread:     toThread(thread),
		Posts:      mapSlice(page.Items, toPost),
		NextCursor: page.NextCursor,
	})
}

func (h *Handlers) CreateReply(c *gin.Context, threadID ThreadID) {
	var request NewReply
	if !bindJSON(c, &request) {
		return
	}
	post, err := h.Community.CreateReply(c.Request.Context(), getCaller(c), threadID, request.ID, request.Body)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusCreated, toPost(post))
}

func (h *Handlers) DeletePost(c *gin.Context, postID PostID) {
	respondWithoutContent(c, h.Community.DeletePost(c.Request.Context(), getCaller(c), postID))
}

func toThread(thread community.Thread) Thread {
	return Thread{
		ID:             thread.ID,
		Title:          thread.Title,
		Preview:        thread.Preview,
		AuthorID:       thread.AuthorID,
		AuthorDisplay:  thread.AuthorDisplay,
		ReplyCount:     thread.ReplyCount,
		CreatedAt:      thread.CreatedAt,
		LastActivityAt: thread.LastActivityAt,
		Hidden:         thread.Hidden,
	}
}

func toPost(post community.Post) Post {
	return Post{
		ID:            post.ID,
		ThreadID:      post.ThreadID,
		AuthorID:      post.AuthorID,
		AuthorDisplay: post.AuthorDisplay,
		Title:         post.Title,
		Body:          post.Body,
		CreatedAt:     post.CreatedAt,
		Hidden:        post.Hidden,
	}
}
