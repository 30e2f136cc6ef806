package optional

// NilIfEmpty returns nil for an empty text, so that a column has one spelling of "none".
func NilIfEmpty(text *string) *string {
	if text == nil || *text == "" {
		return nil
	}
	return text
}
