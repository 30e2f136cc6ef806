package live

import (
	"slices"
	"sync"
	"time"
)

const (
	// collectionDelay lets the changes of one transaction form one update.
	collectionDelay = 5 * time.Millisecond
	// minUpdateInterval bounds how often a busy firm makes one app refetch.
	minUpdateInterval = 150 * time.Millisecond
)

// Update is what has happened since a subscription's previous update.
type Update struct {
	Topics []string
	// HasGap reports that changes may have been lost, so that any data may be stale.
	HasGap bool
	// IsShutdown reports that the replica is stopping.
	IsShutdown bool
}

// Subscription merges one socket's updates. It has no goroutine while idle, and a slow socket
// holds at most one copy of each topic.
type Subscription struct {
	deliver func(Update)

	// audiences and isEnded are guarded by the hub's mutex.
	audiences []audience
	isEnded   bool

	mutex   sync.Mutex
	pending *Update
	// isScheduled is true from the scheduling of a flush until one finds nothing pending.
	isScheduled bool
}

// NewSubscription returns a subscription that calls deliver, one call at a time.
func NewSubscription(deliver func(Update)) *Subscription {
	return &Subscription{deliver: deliver}
}

func (s *Subscription) add(update Update) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.pending == nil {
		s.pending = &Update{}
	}
	for _, topic := range update.Topics {
		if !slices.Contains(s.pending.Topics, topic) {
			s.pending.Topics = append(s.pending.Topics, topic)
		}
	}
	s.pending.HasGap = s.pending.HasGap || update.HasGap
	s.pending.IsShutdown = s.pending.IsShutdown || update.IsShutdown
	if !s.isScheduled {
		s.isScheduled = true
		time.AfterFunc(collectionDelay, s.flush)
	}
}

func (s *Subscription) flush() {
	s.mutex.Lock()
	update := s.pending
	s.pending, s.isScheduled = nil, update != nil
	s.mutex.Unlock()

	if update != nil {
		s.deliver(*update)
		time.AfterFunc(minUpdateInterval, s.flush)
	}
}
