package community

import (
	"fmt"
	"strconv"

	"gorm.io/gorm"

	"reedwell/server/internal/apperror"
)

// PageRequest selects one page of a list.
type PageRequest struct {
	// Cursor is the NextCursor of the previous page, or nil for the first.
	Cursor *string
	Limit  int
}

// Page is one page of a list.
type Page[T any] struct {
	Items []T
	// NextCursor is nil on the last page.
	NextCursor *string
}

// ordering sorts a list by a unique integer column. A cursor is the last item's value in it, so a
// deep page costs the same as the first.
type ordering[T any] struct {
	column       string
	isDescending bool
	getValue     func(item T) int64
}

func findPage[T any](query *gorm.DB, order ordering[T], request PageRequest) (Page[T], error) {
	comparison, direction := " > ?", " ASC"
	if order.isDescending {
		comparison, direction = " < ?", " DESC"
	}
	if request.Cursor != nil {
		lastValue, err := strconv.ParseInt(*request.Cursor, 10, 64)
		if err != nil {
			return Page[T]{}, fmt.Errorf("%w: cursor is not the nextCursor of a page", apperror.ErrInvalid)
		}
		query = query.Where(order.column+comparison, lastValue)
	}

	// One extra row shows whether another page follows.
	var items []T
	if err := query.Order(order.column + direction).Limit(request.Limit + 1).Find(&items).Error; err != nil {
		return Page[T]{}, fmt.Errorf("read page ordered by %s: %w", order.column, err)
	}
	if len(items) <= request.Limit {
		return Page[T]{Items: items}, nil
	}
	nextCursor := strconv.FormatInt(order.getValue(items[request.Limit-1]), 10)
	return Page[T]{Items: items[:request.Limit], NextCursor: &nextCursor}, nil
}
