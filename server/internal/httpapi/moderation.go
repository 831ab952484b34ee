package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"reedwell/server/internal/community"
)

func (h *Handlers) ReportPost(c *gin.Context, postID PostID) {
	var request NewReport
	if !bindJSON(c, &request) {
		return
	}
	respondWithoutContent(c, h.Community.ReportPost(c.Request.Context(), getCaller(c), postID, string(request.Reason)))
}

func (h *Handlers) ListReports(c *gin.Context, params ListReportsParams) {
	page, err := h.Community.ListReports(c.Request.Context(), getCaller(c), toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, ReportPage{Reports: mapSlice(page.Items, toReportedPost), NextCursor: page.NextCursor})
}

func (h *Handlers) DismissReports(c *gin.Context, postID PostID) {
	respondWithoutContent(c, h.Community.DismissReports(c.Request.Context(), getCaller(c), postID))
}

func (h *Handlers) HidePost(c *gin.Context, postID PostID) {
	respondWithoutContent(c, h.Community.HidePost(c.Request.Context(), getCaller(c), postID))
}

func (h *Handlers) UnhidePost(c *gin.Context, postID PostID) {
	respondWithoutContent(c, h.Community.UnhidePost(c.Request.Context(), getCaller(c), postID))
}

func toReportedPost(reported community.ReportedPost) ReportedPost {
	return ReportedPost{
		Post:        toPost(reported.Post),
		ThreadTitle: reported.ThreadTitle,
		ReportCount: reported.ReportCount,
		Reasons:     mapSlice(reported.Reasons, func(reason string) ReportReason { return ReportReason(reason) }),
		ReportedAt:  reported.ReportedAt,
	}
}
