package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"reedwell/server/internal/apitest"
)

func requestCodes(client *apitest.Client, requestCount int) {
	for range requestCount {
		client.RequestCode(playerEmail).RequireStatus(http.StatusNoContent)
	}
}

func requestCodeThroughProxy(client *apitest.Client, forwardedFor string) apitest.Response {
	request := client.NewRequest(http.MethodPost, "/auth/request", object{"email": uuid.NewString() + "@example.com"})
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Do(request)
}

func TestAddressGetsExactlyFiveCodesUnderConcurrentRequests(t *testing.T) {
	client := startServer(t).NewClient(t)

	actual := sendConcurrently(15, func(int) apitest.Response { return client.RequestCode(playerEmail) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 10}, actual)
}

func TestSixthCodeInAnHourWaitsUntilTheFirstIsAnHourOld(t *testing.T) {
	server := startServer(t)
	client := server.NewClient(t)
	requestCodes(client, 1)
	server.Clock.Advance(20 * time.Minute)
	requestCodes(client, 4)

	response := client.RequestCode(playerEmail)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "2400", response.Header.Get("Retry-After"))
	server.Clock.Advance(2400 * time.Second)
	requestCodes(client, 1)
}

func TestEleventhCodeInADayWaitsUntilTheFirstIsADayOld(t *testing.T) {
	server := startServer(t)
	client := server.NewClient(t)
	requestCodes(client, 5)
	server.Clock.Advance(time.Hour)
	requestCodes(client, 5)

	response := client.RequestCode(playerEmail)

	assert.Contains(t, response.RequireError(http.StatusTooManyRequests, "rate_limited"), "10 login codes a day")
	assert.Equal(t, "82800", response.Header.Get("Retry-After"))
}

func TestIPAddressGetsExactlySixtyCodesAnHourByDefault(t *testing.T) {
	client := startServer(t).NewClient(t)

	actual := sendConcurrently(61, func(int) apitest.Response {
		return client.RequestCode(uuid.NewString() + "@example.com")
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 60, http.StatusTooManyRequests: 1}, actual)
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxies(t *testing.T) {
	client := startServer(t, apitest.Environment{"LOGIN_CODES_PER_IP_PER_HOUR": "1"}).NewClient(t)

	requestCodeThroughProxy(client, "192.0.2.1").RequireStatus(http.StatusNoContent)
	requestCodeThroughProxy(client, "192.0.2.2").RequireStatus(http.StatusTooManyRequests)
}

func TestClientsBehindATrustedProxyAreLimitedByNetwork(t *testing.T) {
	server := startServer(t, apitest.Environment{"LOGIN_CODES_PER_IP_PER_HOUR": "1", "TRUSTED_PROXIES": "127.0.0.1"})

	for name, test := range map[string]struct {
		firstIP, secondIP string
		expectedStatus    int
	}{
		"same IPv4 address":  {"192.0.2.1", "192.0.2.1", http.StatusTooManyRequests},
		"other IPv4 address": {"192.0.2.2", "192.0.2.3", http.StatusNoContent},
		"same IPv6 prefix":   {"2001:db8:0:1::1", "2001:db8:0:1::2", http.StatusTooManyRequests},
		"other IPv6 prefix":  {"2001:db8:0:2::1", "2001:db8:0:3::1", http.StatusNoContent},
	} {
		t.Run(name, func(t *testing.T) {
			client := server.NewClient(t)
			requestCodeThroughProxy(client, test.firstIP).RequireStatus(http.StatusNoContent)
			requestCodeThroughProxy(client, test.secondIP).RequireStatus(test.expectedStatus)
		})
	}
}
