// Command reedwell runs and administers the Reedwell server.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9/logging"
)

const usage = `Usage:
  reedwell serve                   migrate the database, then serve the API and run jobs
  reedwell grant-moderator EMAIL   make an account a moderator
  reedwell revoke-moderator EMAIL  make it an ordinary account again

Settings come from environment variables: see docs/server.md.
`

var errUsage = errors.New("unknown command or wrong number of arguments")

func main() {
	// go-redis would print every failed dial. Its callers log the errors that it returns.
	logging.Disable()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)

	err := run(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	if errors.Is(err, errUsage) {
		fmt.Fprintf(os.Stderr, "reedwell: %v\n\n%s", err, usage)
		os.Exit(2)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "reedwell:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, args []string, environment map[string]string, output io.Writer) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return serve(ctx, environment, output)
	case len(args) == 2 && args[0] == "grant-moderator":
		return setModerator(ctx, environment, output, args[1], true)
	case len(args) == 2 && args[0] == "revoke-moderator":
		return setModerator(ctx, environment, output, args[1], false)
	case len(args) == 1 && (args[0] == "help" || args[0] == "-h" || args[0] == "--help"):
		_, err := io.WriteString(output, usage)
		return err
	default:
		return errUsage
	}
}
