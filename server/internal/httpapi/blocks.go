package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"reedwell/server/internal/community"
)

func (h *Handlers) ListBlockedAuthors(c *gin.Context, params ListBlockedAuthorsParams) {
	pageRequest := toPageRequest(params.Cursor, params.Limit)
	page, err := h.Community.ListBlockedAuthors(c.Request.Context(), getCaller(c), pageRequest)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, BlockedAuthorPage{Authors: mapSlice(page.Items, toBlockedAuthor), NextCursor: page.NextCursor})
}

func (h *Handlers) BlockAuthor(c *gin.Context, authorID AuthorID) {
	respondWithoutContent(c, h.Community.BlockAuthor(c.Request.Context(), getCaller(c), authorID))
}

func (h *Handlers) UnblockAuthor(c *gin.Context, authorID AuthorID) {
	respondWithoutContent(c, h.Community.UnblockAuthor(c.Request.Context(), getCaller(c), authorID))
}

func toBlockedAuthor(author community.BlockedAuthor) BlockedAuthor {
	return BlockedAuthor{ID: author.ID, DisplayName: author.DisplayName}
}
