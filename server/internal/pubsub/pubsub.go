// Package pubsub tells every server instance that a user's backup or tokens changed, by PostgreSQL's
// LISTEN and NOTIFY. A notification carries only the user id; subscribers read the current state.
package pubsub

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const (
	channelName    = "user_changed"
	reconnectDelay = time.Second
)

// Publish notifies the subscribers of userID on all instances when tx commits.
func Publish(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Exec("SELECT pg_notify(?, ?)", channelName, userID.String()).Error; err != nil {
		return fmt.Errorf("publish change of user id=%s: %w", userID, err)
	}
	return nil
}

type subscriberSet map[chan struct{}]struct{}

// Broker delivers notifications to the subscribers of one instance.
type Broker struct {
	databaseURL string
	logger      *slog.Logger

	mutex               sync.Mutex
	subscribersByUserID map[string]subscriberSet
}

// NewBroker returns a broker, which delivers notifications while Run is running.
func NewBroker(databaseURL string, logger *slog.Logger) *Broker {
	return &Broker{databaseURL: databaseURL, logger: logger, subscribersByUserID: map[string]subscriberSet{}}
}

// Subscribe returns a channel that receives after each change of userID. Notifications that arrive
// before the subscriber has received the previous one are coalesced.
func (b *Broker) Subscribe(userID uuid.UUID) (notifications <-chan struct{}, unsubscribe func()) {
	key := userID.String()
	subscriber := make(chan struct{}, 1)

	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.subscribersByUserID[key] == nil {
		b.subscribersByUserID[key] = subscriberSet{}
	}
	b.subscribersByUserID[key][subscriber] = struct{}{}

	return subscriber, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		delete(b.subscribersByUserID[key], subscriber)
		if len(b.subscribersByUserID[key]) == 0 {
			delete(b.subscribersByUserID, key)
		}
	}
}

// Run listens on a connection of its own until ctx is done, and reconnects after a failure.
func (b *Broker) Run(ctx context.Context) {
	for {
		err := b.receiveNotifications(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			b.logger.Warn("reconnecting the LISTEN connection", "error", err)
		}
	}
}

func (b *Broker) receiveNotifications(ctx context.Context) (err error) {
	connection, err := pgx.Connect(ctx, b.databaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()

	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return err
	}
	// PostgreSQL does not queue notifications for a disconnected listener.
	b.notifyAll()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		b.notifyUser(notification.Payload)
	}
}

func (b *Broker) notifyUser(userID string) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	notifySubscribers(b.subscribersByUserID[userID])
}

func (b *Broker) notifyAll() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, subscribers := range b.subscribersByUserID {
		notifySubscribers(subscribers)
	}
}

func notifySubscribers(subscribers subscriberSet) {
	for subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default: // A notification is already pending.
		}
	}
}
