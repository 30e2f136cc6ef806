package audit

import (
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/pagination"
)

func convertChanges(changes map[string]model.AuditChange, names map[uuid.UUID]string) []api.AuditChange {
	findName := func(field string, value any) *string {
		if name, ok := names[parseReference(field, value)]; ok {
			return &name
		}
		return nil
	}
	return pagination.MapRows(slices.Sorted(maps.Keys(changes)), func(field string) api.AuditChange {
		change := changes[field]
		return api.AuditChange{
			Field:    api.AuditField(field),
			From:     formatValue(change.From),
			To:       formatValue(change.To),
			FromName: findName(field, change.From),
			ToName:   findName(field, change.To),
		}
	})
}

// parseReference returns the id that value holds, or the nil id unless field refers to a row.
func parseReference(field string, value any) uuid.UUID {
	text, _ := value.(string)
	id, err := uuid.Parse(text)
	if err != nil || !strings.HasSuffix(field, "Id") {
		return uuid.Nil
	}
	return id
}

// formatValue returns the text of a value that was decoded from JSON, or nil for null.
func formatValue(value any) *string {
	switch typed := value.(type) {
	case nil:
		return nil
	case float64:
		return new(strconv.FormatFloat(typed, 'f', -1, 64))
	case []any:
		return new(strings.Join(pagination.MapRows(typed, func(item any) string { return fmt.Sprint(item) }), ","))
	default:
		return new(fmt.Sprint(typed))
	}
}
