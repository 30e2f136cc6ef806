// Package hours holds exact amounts of hours.
package hours

import (
	"database/sql/driver"
	"fmt"
	"math"
	"strconv"
	"time"
)

// Amount is a number of hours, counted in hundredths. It is a plain number of hours in JSON and
// a numeric column in PostgreSQL. Write constants with the units: 8 * hours.One.
type Amount int64

// Units of Amount.
const (
	Quarter Amount = 25
	Half    Amount = 50
	One     Amount = 100
)

// maxMagnitude keeps every amount far inside the integers that a float64 represents exactly.
const maxMagnitude = 1e12

// Parse reads a decimal number of hours. It refuses more than two decimals and never rounds.
func Parse(text string) (Amount, error) {
	value, err := strconv.ParseFloat(text, 64)
	amount := Amount(math.Round(value * float64(One)))
	if err != nil || math.Abs(value) > maxMagnitude || amount.Float() != value {
		return 0, fmt.Errorf("%q is not a number of hours with at most two decimals", text)
	}
	return amount, nil
}

// FromDuration rounds duration to the nearest hundredth of an hour.
func FromDuration(duration time.Duration) Amount {
	const hundredth = time.Hour / time.Duration(One)
	return Amount(duration.Round(hundredth) / hundredth)
}

// Duration returns the amount as elapsed time.
func (a Amount) Duration() time.Duration {
	return time.Duration(a) * (time.Hour / time.Duration(One))
}

// Float returns the number of hours, for ratios and spreadsheets. Sum amounts, not floats.
func (a Amount) Float() float64 {
	return float64(a) / float64(One)
}

// String returns the shortest decimal form, such as "7.5".
func (a Amount) String() string {
	return strconv.FormatFloat(a.Float(), 'f', -1, 64)
}

// MarshalJSON implements json.Marshaler.
func (a Amount) MarshalJSON() ([]byte, error) {
	return []byte(a.String()), nil
}

// UnmarshalJSON implements json.Unmarshaler.
func (a *Amount) UnmarshalJSON(data []byte) (err error) {
	*a, err = Parse(string(data))
	return err
}

// Scan implements sql.Scanner for a numeric or integer number of hours.
func (a *Amount) Scan(source any) (err error) {
	switch value := source.(type) {
	case string:
		*a, err = Parse(value)
	case int64:
		*a = Amount(value) * One
	default:
		err = fmt.Errorf("cannot scan %T into hours.Amount", source)
	}
	return err
}

// Value implements driver.Valuer.
func (a Amount) Value() (driver.Value, error) {
	return a.String(), nil
}
