package events

import (
	"context"
	"sync"

	"github.com/google/uuid"
)

// subscriberCapacity is the number of unsent events at which a client is dropped as too slow.
const subscriberCapacity = 256

type subscriber struct {
	identity   Identity
	events     chan event
	disconnect context.CancelCauseFunc
}

func (s *subscriber) send(outgoing event) {
	select {
	case s.events <- outgoing:
	default:
		s.disconnect(errTooSlow)
	}
}

// hub routes messages to the subscribers of this instance. It never blocks on one.
type hub struct {
	mutex sync.RWMutex
	// subscribers is keyed by account id, with uuid.Nil for signed-out readers.
	subscribers map[uuid.UUID]map[*subscriber]struct{}
}

func newHub() *hub {
	return &hub{subscribers: map[uuid.UUID]map[*subscriber]struct{}{}}
}

// subscribe registers a subscriber whose first event is ready.
func (h *hub) subscribe(identity Identity, disconnect context.CancelCauseFunc) *subscriber {
	added := &subscriber{identity: identity, events: make(chan event, subscriberCapacity), disconnect: disconnect}
	added.send(event{Type: typeReady})

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[identity.AccountID] == nil {
		h.subscribers[identity.AccountID] = map[*subscriber]struct{}{}
	}
	h.subscribers[identity.AccountID][added] = struct{}{}
	return added
}

func (h *hub) unsubscribe(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	accountID := removed.identity.AccountID
	delete(h.subscribers[accountID], removed)
	if len(h.subscribers[accountID]) == 0 {
		delete(h.subscribers, accountID)
	}
}

func (h *hub) deliver(incoming message) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	switch incoming.Event.Type {
	case typeReady, typeThreadChanged:
		for _, accountSubscribers := range h.subscribers {
			for recipient := range accountSubscribers {
				recipient.send(incoming.Event)
			}
		}
	case typeRecordsChanged:
		for recipient := range h.subscribers[incoming.AccountID] {
			recipient.send(incoming.Event)
		}
	case typeAuthSessionEnded:
		for recipient := range h.subscribers[incoming.AccountID] {
			if recipient.identity.AuthSessionID == incoming.AuthSessionID {
				recipient.disconnect(errUnauthorized)
			}
		}
	case typeAccountDeleted:
		for recipient := range h.subscribers[incoming.AccountID] {
			recipient.disconnect(errUnauthorized)
		}
	}
}
