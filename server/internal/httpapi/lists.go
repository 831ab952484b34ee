package httpapi

import "reedwell/server/internal/community"

// toPageRequest relies on validateParameters, which sets the contract's default for limit.
func toPageRequest(cursor *Cursor, limit *Limit) community.PageRequest {
	return community.PageRequest{Cursor: cursor, Limit: *limit}
}

// mapSlice never returns nil, so an empty list is encoded as [].
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
