package httpapi

import (
	"net/http"
	"strings"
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

func (h *Handlers) DownloadMedia(c *gin.Context, recordingID RecordingID, params DownloadMediaParams) {
	file, err := h.Media.OpenFile(c.Request.Context(), getCaller(c).ID, recordingID)
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer file.Close()

	// The contract has no conditional or multipart responses, so ServeContent sees at most one range.
	request := &http.Request{Method: http.MethodGet, Header: http.Header{}}
	if params.Range != nil && !strings.Contains(*params.Range, ",") {
		request.Header.Set("Range", *params.Range)
	}
	c.Header("Content-Type", "application/octet-stream")
	writer := &rangeErrorFilter{ResponseWriter: c.Writer}
	http.ServeContent(writer, request, "", time.Time{}, file)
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
