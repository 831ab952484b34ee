package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"reedwell/server/internal/media"
)

func (h *Handlers) UploadMedia(c *gin.Context, recordingID RecordingID) {
	remotePath, err := h.Media.StoreFile(c.Request.Context(), media.Upload{
		OwnerID:       getCaller(c).ID,
		RecordingID:   recordingID,
		Content:       c.Request.Body,
		DeclaredBytes: max(c.Request.ContentLength, 0),
	})
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, UploadResult{RemotePath: remotePath})
}

func (h *Handlers) DownloadMedia(c *gin.Context, recordingID RecordingID, _ DownloadMediaParams) {
	file, err := h.Media.OpenFile(c.Request.Context(), getCaller(c).ID, recordingID)
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer file.Close()

	c.Header("Content-Type", "application/octet-stream")
	writer := &rangeErrorFilter{ResponseWriter: c.Writer}
	http.ServeContent(writer, c.Request, "", time.Time{}, file)
	if writer.hasRangeError {
		c.Writer.Header().Del("Content-Type")
		abortWithError(c, errRangeNotSatisfiable)
	}
}

// rangeErrorFilter discards the plain-text 416 of http.ServeContent, so that an APIError can follow.
type rangeErrorFilter struct {
	http.ResponseWriter

	hasRangeError bool
}

func (w *rangeErrorFilter) WriteHeader(status int) {
	w.hasRangeError = status == http.StatusRequestedRangeNotSatisfiable
	if !w.hasRangeError {
		w.ResponseWriter.WriteHeader(status)
	}
}

func (w *rangeErrorFilter) Write(data []byte) (int, error) {
	if w.hasRangeError {
		return len(data), nil
	}
	return w.ResponseWriter.Write(data)
}
