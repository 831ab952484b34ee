package events

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	outboxCapacity      = 4096
	redisPublishTimeout = 2 * time.Second
	redisRetryInterval  = time.Second
	redisPingInterval   = 5 * time.Second
)

// Broker delivers events to the subscribers of this instance directly, and to those of the others
// through Redis. Publishing never waits for Redis.
//
// Pub/sub keeps no messages, so after a gap in either direction the affected subscribers get a
// ready event, on which they fetch whatever they have missed.
type Broker struct {
	hub             *hub
	redis           *redis.Client
	channel         string
	instanceID      uuid.UUID
	logger          *slog.Logger
	outbox          chan message
	hasLostMessages atomic.Bool
}

// NewBroker returns a Broker that shares events with the instances in namespace.
func NewBroker(redisClient *redis.Client, namespace string, logger *slog.Logger) *Broker {
	return &Broker{
		hub:        newHub(),
		redis:      redisClient,
		channel:    namespace + ":events",
		instanceID: uuid.New(),
		logger:     logger,
		outbox:     make(chan message, outboxCapacity),
	}
}

// Run exchanges messages with Redis until ctx ends, and reconnects whenever it has to.
func (b *Broker) Run(ctx context.Context) {
	var loops sync.WaitGroup
	loops.Go(func() { b.runPublisher(ctx) })
	loops.Go(func() { b.runSubscriber(ctx) })
	loops.Wait()
}

func (b *Broker) publish(outgoing message) {
	b.hub.deliver(outgoing)
	select {
	case b.outbox <- outgoing:
	default:
		b.hasLostMessages.Store(true)
	}
}

func (b *Broker) runPublisher(ctx context.Context) {
	retryTicker := time.NewTicker(redisRetryInterval)
	defer retryTicker.Stop()
	for {
		select {
		case <-ctx.Done():
			if len(b.outbox) > 0 || b.hasLostMessages.Load() {
				b.sendMessage(ctx, readyMessage)
			}
			return
		case outgoing := <-b.outbox:
			b.sendMessage(ctx, outgoing)
		case <-retryTicker.C:
			if b.hasLostMessages.Swap(false) {
				b.sendMessage(ctx, readyMessage)
			}
		}
	}
}

func (b *Broker) sendMessage(ctx context.Context, outgoing message) {
	// The events of the last requests are still sent during shutdown.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisPublishTimeout)
	defer cancel()
	outgoing.InstanceID = b.instanceID
	payload, err := json.Marshal(outgoing)
	if err == nil {
		err = b.redis.Publish(ctx, b.channel, payload).Err()
	}
	if err != nil && !b.hasLostMessages.Swap(true) {
		b.logger.Warn("events are not reaching other instances", "error", err)
	}
}

func (b *Broker) runSubscriber(ctx context.Context) {
	for {
		err := b.receiveMessages(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(redisRetryInterval):
			b.logger.Warn("resubscribing to events", "error", err)
		}
	}
}

// receiveMessages subscribes, and delivers messages until the connection fails or ctx ends.
func (b *Broker) receiveMessages(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	subscription := b.redis.Subscribe(ctx, b.channel)
	// Only Close interrupts a blocked receive.
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	for {
		reply, err := receiveReply(ctx, subscription)
		if err != nil {
			return err
		}
		switch reply := reply.(type) {
		case *redis.Subscription:
			b.hub.deliver(readyMessage)
			b.logger.Info("subscribed to events", "channel", b.channel)
		case *redis.Message:
			var incoming message
			if err := json.Unmarshal([]byte(reply.Payload), &incoming); err != nil {
				return fmt.Errorf("decode message: %w", err)
			}
			if incoming.InstanceID != b.instanceID {
				b.hub.deliver(incoming)
			}
		}
	}
}

// receiveReply returns the next reply. It pings a silent connection, to tell idle from dead.
func receiveReply(ctx context.Context, subscription *redis.PubSub) (any, error) {
	reply, err := subscription.ReceiveTimeout(ctx, redisPingInterval)
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		return reply, err
	}
	if err := subscription.Ping(ctx); err != nil {
		return nil, err
	}
	return subscription.ReceiveTimeout(ctx, redisPingInterval)
}
