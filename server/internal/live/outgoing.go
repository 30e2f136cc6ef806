package live

import "sync"

// maxQueuedChangeCount bounds the memory that an unreachable Redis can take.
const maxQueuedChangeCount = 5000

// outgoingQueue holds the changes that the other replicas have not been sent.
type outgoingQueue struct {
	// signal has a value when the queue has changes or a gap.
	signal chan struct{}

	mutex   sync.Mutex
	changes []Change
	hasGap  bool
}

func newOutgoingQueue() *outgoingQueue {
	return &outgoingQueue{signal: make(chan struct{}, 1)}
}

func (q *outgoingQueue) add(changes []Change) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.changes) >= maxQueuedChangeCount {
		q.changes, q.hasGap = nil, true
	}
	q.changes = append(q.changes, changes...)
	q.setSignal()
}

// markGap records that changes were dequeued and could not be sent.
func (q *outgoingQueue) markGap() {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.hasGap = true
	q.setSignal()
}

func (q *outgoingQueue) dequeueAll() (changes []Change, hasGap bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	changes, hasGap = q.changes, q.hasGap
	q.changes, q.hasGap = nil, false
	return changes, hasGap
}

func (q *outgoingQueue) setSignal() {
	select {
	case q.signal <- struct{}{}:
	default:
	}
}
