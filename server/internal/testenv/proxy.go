package testenv

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// Proxy forwards connections to a service, so that a test can cut one server off from it.
type Proxy struct {
	// URL is the service's URL, with the proxy as its host.
	URL string

	mutex          sync.Mutex
	isDisconnected bool
	connections    []net.Conn
}

// StartPostgresProxy starts a Proxy for the PostgreSQL at databaseURL.
func StartPostgresProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	options, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(options.Host, options.Port)
	return startProxy(t, databaseURL, network, address)
}

// StartRedisProxy starts a Proxy for the Redis at redisURL.
func StartRedisProxy(t testing.TB, redisURL string) *Proxy {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	return startProxy(t, redisURL, options.Network, options.Addr)
}

// Disconnect closes the open connections, and each new one until Reconnect.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Reconnect lets new connections through again.
func (p *Proxy) Reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = false
}

func startProxy(t testing.TB, serviceURL, network, address string) *Proxy {
	t.Helper()
	listener := Listen(t)
	proxyURL, err := url.Parse(serviceURL)
	require.NoError(t, err)
	query := proxyURL.Query()
	query.Del("host")
	query.Del("port")
	proxyURL.Host, proxyURL.RawQuery = listener.Addr().String(), query.Encode()

	proxy := &Proxy{URL: proxyURL.String()}
	t.Cleanup(proxy.Disconnect)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(context.WithoutCancel(t.Context()), client, network, address)
		}
	}()
	return proxy
}

func (p *Proxy) forwardConnection(ctx context.Context, client net.Conn, network, address string) {
	defer client.Close()
	if !p.addConnection(client) {
		return
	}
	service, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	go func() {
		defer service.Close()
		_, _ = io.Copy(service, client)
	}()
	_, _ = io.Copy(client, service)
}

func (p *Proxy) addConnection(client net.Conn) (isAdded bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDisconnected {
		return false
	}
	p.connections = append(p.connections, client)
	return true
}
