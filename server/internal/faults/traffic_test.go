package faults_test

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/apitest"
	"roundmate/server/internal/domain"
)

const (
	trafficMessageCount = 90
	trafficPartnerCount = 20
)

type like struct {
	from, to *apitest.Member
}

// traffic is a fixed set of messages and mutual likes that can be interrupted and sent again.
type traffic struct {
	deployment
	messages []domain.MessageSend
	likes    []like
}

// acknowledged holds the writes that a server has confirmed.
type acknowledged struct {
	messages []domain.MessageAck
	likes    []like
}

// newTraffic gives the investor a device, so that each message and each new match has one push.
func (d deployment) newTraffic() traffic {
	result := traffic{deployment: d}
	matchID := d.NewMatch(d.startup, d.investor)
	d.investor.RegisterDevice("phone")
	for index := range trafficMessageCount {
		result.messages = append(result.messages, domain.MessageSend{MatchID: matchID, Text: "Hello", ClientID: fmt.Sprint(index)})
	}
	for range trafficPartnerCount {
		partner := d.NewStartup()
		result.likes = append(result.likes, like{partner, d.investor}, like{d.investor, partner})
	}
	return result
}

// sendUntilFault sends the traffic to target and calls causeFault while it is in progress.
func (tr traffic) sendUntilFault(target instance, causeFault func()) acknowledged {
	socket := target.startup.OpenSocket()
	var result acknowledged
	var likeCount atomic.Int32
	var senders sync.WaitGroup
	senders.Go(func() {
		for _, sent := range tr.likes {
			if tryLike(target, sent) == http.StatusOK {
				result.likes = append(result.likes, sent)
				likeCount.Add(1)
			}
		}
	})
	for _, message := range tr.messages {
		socket.WriteFrame("message.send", message)
	}
	apitest.WaitUntil(tr.t, "some writes are acknowledged", func() bool { return socket.CountFrames("message.ack") >= 5 && likeCount.Load() >= 3 })

	causeFault()

	senders.Wait()
	apitest.WaitUntil(tr.t, "every message is answered or the socket closes", func() bool {
		return socket.GetCloseCode() != 0 || socket.CountFrames("message.ack")+socket.CountFrames("message.rejected") == len(tr.messages)
	})
	for _, rejection := range apitest.ListFrames[domain.MessageRejection](socket, "message.rejected") {
		assert.Equal(tr.t, domain.ErrorCodeUnavailable, rejection.Code)
	}
	result.messages = apitest.ListFrames[domain.MessageAck](socket, "message.ack")
	_ = socket.Conn.Close()
	return result
}

func (tr traffic) requireStored(writes acknowledged) {
	tr.t.Helper()
	for _, ack := range writes.messages {
		require.Equal(tr.t, 1, tr.CountRows("messages WHERE id = $1 AND sequence_number = $2", ack.ID, ack.SequenceNumber))
	}
	for _, sent := range writes.likes {
		require.Equal(tr.t, 1, tr.CountRows("swipes WHERE from_id = $1 AND to_id = $2", sent.from.ID, sent.to.ID))
	}
}

// requireResendStoresEachOnce sends everything again, as the app's queue does after a fault.
func (tr traffic) requireResendStoresEachOnce(target instance) {
	tr.t.Helper()
	for _, sent := range tr.likes {
		require.Equal(tr.t, http.StatusOK, tryLike(target, sent))
	}
	socket := target.startup.OpenSocket()
	for _, message := range tr.messages {
		socket.WriteFrame("message.send", message)
		apitest.TakeFrame[domain.MessageAck](socket, "message.ack")
	}
	require.Equal(tr.t, trafficMessageCount, tr.CountRows("messages"))
	require.Equal(tr.t, 1, tr.CountRows("match_members WHERE unread_count = $1", trafficMessageCount))
	require.Equal(tr.t, trafficPartnerCount+1, tr.CountRows("matches"))
}

// tryLike returns the status of POST /swipes, or 0 after a transport error.
func tryLike(target instance, sent like) int {
	body, _ := json.Marshal(domain.SwipeInput{ToID: sent.to.ID, Decision: domain.SwipeDecisionLike})
	request, _ := http.NewRequestWithContext(context.Background(), http.MethodPost, target.URL+"/swipes", bytes.NewReader(body))
	request.Header = http.Header{"Authorization": {"Bearer " + sent.from.AccessToken()}, "Content-Type": {"application/json"}}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	return response.StatusCode
}
