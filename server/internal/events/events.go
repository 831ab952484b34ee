// Package events tells connected devices, over WebSockets, that something has changed. Events carry
// no content, and reach the other instances through Redis pub/sub.
package events

import "github.com/google/uuid"

type eventType string

// The types that clients receive.
const (
	typeReady          eventType = "ready"
	typeRecordsChanged eventType = "records_changed"
	typeThreadChanged  eventType = "thread_changed"
)

// The types that close connections instead.
const (
	typeAuthSessionEnded eventType = "auth_session_ended"
	typeAccountDeleted   eventType = "account_deleted"
)

// event is the contract's ServerEvent.
type event struct {
	Type     eventType  `json:"type"`
	ThreadID *uuid.UUID `json:"threadId,omitempty"`
}

// message is an event with its audience, as instances exchange it.
type message struct {
	Event         event     `json:"event"`
	AccountID     uuid.UUID `json:"accountId,omitzero"`
	AuthSessionID uuid.UUID `json:"authSessionId,omitzero"`
	InstanceID    uuid.UUID `json:"instanceId"`
}

var readyMessage = message{Event: event{Type: typeReady}}

// PublishRecordsChanged tells the devices of an account that it has a new revision.
func (b *Broker) PublishRecordsChanged(accountID uuid.UUID) {
	b.publish(message{Event: event{Type: typeRecordsChanged}, AccountID: accountID})
}

// PublishThreadChanged tells every device that a post of a thread has changed.
func (b *Broker) PublishThreadChanged(threadID uuid.UUID) {
	b.publish(message{Event: event{Type: typeThreadChanged, ThreadID: &threadID}})
}

// PublishAuthSessionEnded closes the connections of one auth session.
func (b *Broker) PublishAuthSessionEnded(accountID, authSessionID uuid.UUID) {
	b.publish(message{Event: event{Type: typeAuthSessionEnded}, AccountID: accountID, AuthSessionID: authSessionID})
}

// PublishAccountDeleted closes every connection of an account.
func (b *Broker) PublishAccountDeleted(accountID uuid.UUID) {
	b.publish(message{Event: event{Type: typeAccountDeleted}, AccountID: accountID})
}
