package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"reedwell/server/internal/recordsync"
)

// PushChanges does not use bindJSON, because one invalid record must not fail the request.
func (h *Handlers) PushChanges(c *gin.Context) {
	changes, err := recordsync.ReadChanges(c.Request.Body)
	if err != nil {
		abortWithError(c, err)
		return
	}
	rejections, err := h.Sync.Push(c.Request.Context(), getCaller(c).ID, changes)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, PushResult{Rejected: mapSlice(rejections, toRejectedRecord)})
}

func (h *Handlers) PullChanges(c *gin.Context, params PullChangesParams) {
	page, err := h.Sync.Pull(c.Request.Context(), getCaller(c).ID, int64(params.Since), params.Checkpoint)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, page)
}

func toRejectedRecord(rejection recordsync.Rejection) RejectedRecord {
	return RejectedRecord{Table: TableName(rejection.TableName), ID: rejection.ID, Reason: rejection.Reason}
}
