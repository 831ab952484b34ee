package main

import (
	"context"
	"fmt"
	"io"

	"reedwell/server/internal/account"
	"reedwell/server/internal/config"
	"reedwell/server/internal/database"
)

func setModerator(
	ctx context.Context, environment map[string]string, output io.Writer, email string, isModerator bool,
) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	postgres, err := database.OpenPostgres(settings)
	if err != nil {
		return err
	}
	defer postgres.Pool.Close()

	accounts := account.Service{DB: postgres.DB}
	if err := accounts.SetModerator(ctx, email, isModerator); err != nil {
		return err
	}
	result := "is not a moderator"
	if isModerator {
		result = "is a moderator"
	}
	_, err = fmt.Fprintln(output, email, result)
	return err
}
