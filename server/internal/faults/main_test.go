// Package faults_test breaks real server processes and their dependencies, and checks that nothing
// acknowledged is lost. It stops only PostgreSQL and Redis instances that it has started itself.
package faults_test

import (
	"context"
	"fmt"
	"log"
	"os"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/apitest/serverprocess"
	"roundmate/server/internal/config"
	"roundmate/server/internal/mail/mailtest"
	"roundmate/server/internal/push/pushtest"
)

var serverExecutable string

func TestMain(m *testing.M) {
	directory, err := createSharedDirectory()
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(directory)
	if serverExecutable, err = serverprocess.Build(context.Background(), directory); err != nil {
		log.Panic(err)
	}
	m.Run()
}

// deployment holds the settings and the dependencies of server processes. Its embedded in-process
// instance creates fixtures and runs no jobs.
type deployment struct {
	*apitest.Server
	t       *testing.T
	gateway *pushtest.Gateway
	smtp    *mailtest.Server

	startup, investor *apitest.Member
}

// instance is a server process, with the two members of its deployment as clients.
type instance struct {
	*apitest.Server
	process           *serverprocess.Process
	output            *apitest.LogBuffer
	startup, investor *apitest.Member
}

func newDeployment(t *testing.T, options ...func(*config.Config)) deployment {
	t.Helper()
	gateway, smtp := pushtest.StartGateway(t), mailtest.StartServer(t)
	mediaDirectory := newSharedDirectory(t)
	server := apitest.NewServer(t, func(settings *config.Config) {
		settings.MediaDirectory, settings.DatabaseMaxConnections = mediaDirectory, 2
		for _, change := range options {
			change(settings)
		}
	})
	t.Cleanup(server.DeleteQueue)
	return deployment{server, t, gateway, smtp, server.NewStartup(), server.NewInvestor()}
}

// startInstance starts a process. A later entry of environment overrides a setting of the deployment.
func (d deployment) startInstance(environment ...string) instance {
	d.t.Helper()
	output := &apitest.LogBuffer{}
	process, err := serverprocess.Start(context.Background(), serverprocess.Options{
		Executable: serverExecutable,
		Credential: unprivilegedUser,
		Log:        func(line string) { _, _ = fmt.Fprintln(output, line) },
		Environment: append([]string{
			"DATABASE_URL=" + d.Config.DatabaseURL,
			"DATABASE_MAX_CONNECTIONS=4",
			"REDIS_URL=" + d.Config.RedisURL,
			"JWT_SECRET=" + d.Config.JWTSecret,
			"MEDIA_DIR=" + d.Config.MediaDirectory,
			"PUSH_GATEWAY_URL=" + d.gateway.URL,
			"SMTP_URL=" + d.smtp.URL,
		}, environment...),
	})
	d.t.Cleanup(func() {
		if process != nil {
			_ = process.Stop(syscall.SIGKILL)
		}
		if d.t.Failed() {
			d.t.Logf("server output:\n%s", output.String())
		}
	})
	require.NoError(d.t, err)
	view := d.At(process.URL)
	return instance{view, process, output, d.startup.On(view), d.investor.On(view)}
}

func (i instance) createMatch() string {
	return i.NewMatch(i.investor, i.startup)
}

func (i instance) kill() {
	_ = i.process.Stop(syscall.SIGKILL) // The error reports the signal.
}

func (d deployment) waitForEmptyOutbox() {
	d.t.Helper()
	apitest.WaitUntil(d.t, "the outbox is empty", func() bool { return d.CountRows("outbox") == 0 })
}
