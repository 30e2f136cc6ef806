package servertest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// RedisProxy is a network path to Redis that a test can interrupt without stopping the Redis server.
type RedisProxy struct {
	// URL replaces the Redis URL that the proxy was started with.
	URL string

	mutex         sync.Mutex
	isPartitioned bool
	connections   []net.Conn
}

// StartRedisProxy forwards a loopback port to the server of redisURL until the test ends.
func StartRedisProxy(t testing.TB, redisURL string) *RedisProxy {
	t.Helper()
	parsed, err := url.Parse(redisURL)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	redisAddress := parsed.Host
	parsed.Host = listener.Addr().String()
	proxy := &RedisProxy{URL: parsed.String()}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.SetPartitioned(true)
	})

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(client, redisAddress)
		}
	}()
	return proxy
}

// SetPartitioned closes every connection. While isPartitioned, new connections are closed too.
func (p *RedisProxy) SetPartitioned(isPartitioned bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.isPartitioned, p.connections = isPartitioned, nil
}

func (p *RedisProxy) forward(client net.Conn, redisAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isPartitioned {
		_ = client.Close()
		return
	}
	redis, err := net.Dial("tcp", redisAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, redis)
	go func() { _, _ = io.Copy(client, redis) }()
	go func() { _, _ = io.Copy(redis, client) }()
}
