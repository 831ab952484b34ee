package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"reedwell/server/api"
	"reedwell/server/internal/httpapi"
)

var getContractRouter = sync.OnceValues(func() (routers.Router, error) { return gorillamux.NewRouter(api.Contract()) })

// Object is a JSON object.
type Object = map[string]any

// Client is one device. It fails the test on any response that the contract does not allow.
type Client struct {
	// AuthSession is zero for a signed-out device.
	httpapi.AuthSession

	HTTP   *http.Client
	t      testing.TB
	server *Server
}

// Response is an HTTP response that has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a signed-out device.
func (s *Server) NewClient(t testing.TB) *Client {
	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{HTTP: httpClient, t: t, server: s}
}

// WithServer returns the same device, talking to another instance.
func (c *Client) WithServer(instance *Server) *Client {
	moved := instance.NewClient(c.t)
	moved.AuthSession = c.AuthSession
	return moved
}

// NewRequest builds a request with the device's token. body is nil, an io.Reader, or a value to
// encode as JSON.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	c.t.Helper()
	reader, isReader := body.(io.Reader)
	if !isReader && body != nil {
		encoded, err := json.Marshal(body)
		require.NoError(c.t, err)
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, "http://"+c.server.Address+path, reader)
	require.NoError(c.t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Send sends the request that NewRequest builds.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	return c.Do(c.NewRequest(method, path, body))
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Do sends request, reads the response and checks it against the contract.
func (c *Client) Do(request *http.Request) Response {
	c.t.Helper()
	received, err := c.HTTP.Do(request)
	require.NoError(c.t, err)
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(c.t, err)

	response := Response{Status: received.StatusCode, Header: received.Header, Body: body, t: c.t}
	response.requireConformance(request)
	return response
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireError fails the test unless the response is the expected error, and returns its message.
func (r Response) RequireError(expectedStatus int, expectedCode httpapi.ErrorCode) string {
	r.t.Helper()
	actual := Decode[httpapi.APIError](r.RequireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, actual.Code)
	return actual.Message
}

// Decode returns the JSON body of response.
func Decode[T any](response Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

func (r Response) requireConformance(request *http.Request) {
	r.t.Helper()
	router, err := getContractRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		require.NoError(r.t, api.DecodeJSON(r.Body, api.Schema("ApiError"), new(any)))
		return
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
	require.NoError(r.t, api.SummarizeViolation(err),
		"%s %s: response %d breaks the contract: %.500s", request.Method, route.Path, r.Status, r.Body)
}
