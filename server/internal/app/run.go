package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"reedwell/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Run serves on listener until ctx ends or a part fails, and then shuts down gracefully.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.DefaultTimeout,
		WriteTimeout:      httpapi.DefaultTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}

	// The broker and the worker stop last, because the last requests still need them.
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	defer stopBackground()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.broker.Run(backgroundCtx)
		return nil
	})
	group.Go(func() error { return a.worker.Run(backgroundCtx) })
	group.Go(func() error {
		a.logger.Info("listening", "address", listener.Addr().String())
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		defer stopBackground()
		return a.shutDown(backgroundCtx, server)
	})
	return group.Wait()
}

// shutDown gives running requests shutdownTimeout to finish, and then cuts them off.
func (a *App) shutDown(ctx context.Context, server *http.Server) error {
	a.logger.Info("shutting down")
	ctx, cancel := context.WithTimeout(ctx, shutdownTimeout)
	defer cancel()
	err := server.Shutdown(ctx)
	if errors.Is(err, context.DeadlineExceeded) {
		a.logger.Warn("closing the connections of unfinished requests")
		err = server.Close()
	}
	a.gateway.Close()
	a.queue.Wait()
	return err
}
