package api_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"reedwell/server/api"
)

func TestContractAndItsExamplesAreValid(t *testing.T) {
	assert.NoError(t, api.Contract().Validate(t.Context()))
}

func TestContractListsTheSameTablesEverywhere(t *testing.T) {
	expected := api.Schema("TableName").Enum

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(api.Schema("PushedChanges").Properties)))
	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(api.Schema("PulledChanges").Properties)))
	assert.ElementsMatch(t, expected, api.Schema("PulledChanges").Required)
}
