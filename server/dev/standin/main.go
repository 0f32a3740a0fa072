// Command standin is an in-memory server for the tests of the app's auth and socket clients.
// It returns tokens for any credentials and acknowledges every message. It listens on
// HTTP_ADDR, which defaults to a free loopback port, and prints its URL.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log"
	"net"
	"net/http"
	"os"
	"time"
)

func main() {
	address := cmp.Or(os.Getenv("HTTP_ADDR"), "127.0.0.1:0")
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", address)
	if err != nil {
		log.Fatal(err)
	}
	fmt.Printf("listening on http://%s\n", listener.Addr())

	server := &http.Server{Handler: newHandler(), ReadHeaderTimeout: 10 * time.Second}
	log.Fatal(server.Serve(listener))
}

func newHandler() http.Handler {
	sessions := newSessionStore()
	mux := http.NewServeMux()
	mux.HandleFunc("GET /healthz", func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusNoContent)
	})
	mux.HandleFunc("POST /auth/signup", sessions.handleCredentials(http.StatusCreated))
	mux.HandleFunc("POST /auth/login", sessions.handleCredentials(http.StatusOK))
	mux.HandleFunc("POST /auth/refresh", sessions.handleRefresh)
	mux.HandleFunc("POST /auth/logout", sessions.handleLogOut)
	mux.Handle("GET /account", sessions.requireAccessToken(handleAccount))
	mux.Handle("GET /ws", sessions.requireAccessToken(newMessageStore().handleSocket))
	return mux
}
