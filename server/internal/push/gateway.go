// Package push delivers notifications to phones.
package push

// Gateway is the way to the phones' push transport.
type Gateway interface{}
