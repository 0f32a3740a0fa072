package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/stretchr/testify/assert"
)

// Client sends requests and checks each response against openapi.yaml. Its methods do not stop the
// test, so any goroutine can call them.
type Client struct {
	// Header is added to every request.
	Header http.Header

	server         *Server
	getAccessToken func() string
}

// Anonymous returns a client without a token.
func (s *Server) Anonymous() *Client {
	return s.WithToken("")
}

// WithToken returns a client that sends accessToken.
func (s *Server) WithToken(accessToken string) *Client {
	return &Client{Header: http.Header{}, server: s, getAccessToken: func() string { return accessToken }}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Post sends a POST request. body may be nil.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Send sends body as JSON, or no body if it is nil.
func (c *Client) Send(method, path string, body any) *Response {
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	assert.NoError(c.server.t, err)
	return c.SendBytes(method, path, "application/json", content)
}

// SendBytes sends content unchanged. After a transport error, the status of the response is 0.
func (c *Client) SendBytes(method, path, contentType string, content []byte) *Response {
	t := c.server.t
	result := &Response{t: t}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(content))
	if !assert.NoError(t, err) {
		return result
	}
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if accessToken := c.getAccessToken(); accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	response, err := c.server.httpClient.Do(request)
	if !assert.NoError(t, err) {
		return result
	}
	defer response.Body.Close()
	result.Status, result.Header = response.StatusCode, response.Header
	result.Body, err = io.ReadAll(response.Body)
	assert.NoError(t, err)
	assert.NoError(t, result.validate(request), "%s %s violates openapi.yaml", method, path)
	return result
}
