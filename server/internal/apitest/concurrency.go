package apitest

import "sync"

// SendConcurrently starts the requests at the same instant and returns their responses in order.
func SendConcurrently(requests ...func() *Response) []*Response {
	responses := make([]*Response, len(requests))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() {
			<-start
			responses[index] = send()
		})
	}
	close(start)
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses for each status.
func CountStatuses(responses []*Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
