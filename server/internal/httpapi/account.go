package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"reedwell/server/internal/account"
)

func (h *Handlers) GetProfile(c *gin.Context) {
	c.JSON(http.StatusOK, toProfile(getCaller(c)))
}

func (h *Handlers) UpdateProfile(c *gin.Context) {
	var request ProfileUpdate
	if !bindJSON(c, &request) {
		return
	}
	updated, err := h.Accounts.SetDisplayName(c.Request.Context(), getCaller(c).ID, request.DisplayName)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, toProfile(updated))
}

func (h *Handlers) DeleteAccount(c *gin.Context) {
	respondWithoutContent(c, h.AccountDeletion.DeleteAccount(c.Request.Context(), getCaller(c)))
}

func toProfile(owner account.Account) Profile {
	return Profile{ID: owner.ID, Email: owner.Email, DisplayName: owner.DisplayName, IsModerator: owner.IsModerator}
}
