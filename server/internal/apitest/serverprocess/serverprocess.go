// Package serverprocess runs cmd/server as a child process, for the fault tests and the load program.
package serverprocess

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"syscall"
	"time"
)

const startTimeout = time.Minute

// Options holds the arguments of Start.
type Options struct {
	Executable string
	// Environment holds the settings other than HTTP_ADDR, as NAME=value.
	Environment []string
	// Credential selects the user of the process. It is nil for the current user.
	Credential *syscall.Credential
	// Log receives each line of output, except the records of level INFO.
	Log func(line string)
}

// Process is a running server.
type Process struct {
	*exec.Cmd
	URL string

	waitForExit func() error
}

// Build compiles the server into directory and returns the path of the executable.
func Build(ctx context.Context, directory string) (string, error) {
	executable := filepath.Join(directory, "server")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", executable, "roundmate/server/cmd/server").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	return executable, nil
}

// Start starts a server on a free loopback port and waits until it listens. The end of ctx kills it.
func Start(ctx context.Context, options Options) (*Process, error) {
	command := exec.CommandContext(ctx, options.Executable)
	command.Dir = filepath.Dir(options.Executable)
	command.Env = append([]string{"HTTP_ADDR=127.0.0.1:0"}, options.Environment...)
	command.SysProcAttr = &syscall.SysProcAttr{Credential: options.Credential}
	output, err := command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	command.Stderr = command.Stdout
	if err := command.Start(); err != nil {
		return nil, err
	}

	addresses, outputClosed := make(chan string, 1), make(chan struct{})
	go func() {
		defer close(outputClosed)
		readOutput(output, addresses, options.Log)
	}()
	process := &Process{Cmd: command, waitForExit: sync.OnceValue(func() error {
		<-outputClosed
		return command.Wait()
	})}
	select {
	case address := <-addresses:
		process.URL = "http://" + address
		return process, nil
	case <-outputClosed:
	case <-time.After(startTimeout):
	}
	return nil, errors.Join(errors.New("the server did not start listening"), process.Stop(syscall.SIGKILL))
}

// Stop sends signal and waits for the process. It returns nil if the exit status is 0.
func (p *Process) Stop(signal os.Signal) error {
	_ = p.Process.Signal(signal) // The process may have exited.
	return p.waitForExit()
}

func readOutput(output io.Reader, addresses chan<- string, log func(line string)) {
	for lines := bufio.NewScanner(output); lines.Scan(); {
		var record struct{ Level, Variable, Address string }
		if json.Unmarshal(lines.Bytes(), &record) != nil || record.Level != "INFO" {
			log(lines.Text())
		}
		if record.Variable == "HTTP_ADDR" {
			addresses <- record.Address
		}
	}
}
