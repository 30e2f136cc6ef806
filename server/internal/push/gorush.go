package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/google/uuid"

	"sitehour/server/internal/api"
	"sitehour/server/internal/model"
	"sitehour/server/internal/outbox"
)

const (
	platformIOS     = 1
	platformAndroid = 2
	// androidChannelID is the channel that the app creates.
	androidChannelID = "default"
	maxReplySize     = 1 << 20
)

// invalidTokenReasons are parts of the APNs and FCM errors for a token that will never work again.
var invalidTokenReasons = []string{
	"BadDeviceToken", "Unregistered", "ExpiredToken", "DeviceTokenNotForTopic",
	"NotRegistered", "Requested entity was not found", "not a valid FCM registration token",
}

var errInvalidToken = errors.New("the push token is no longer valid")

// gorushGateway posts to a Gorush relay. Gorush answers 200 whatever APNs and FCM said, and
// reports their failures in the reply's logs when its core.sync setting is on.
type gorushGateway struct {
	tokenStore
	relayURL string
	client   *http.Client
}

// Send fails only when no phone accepted the message, since a retry would alert those again.
func (g gorushGateway) Send(ctx context.Context, employeeID uuid.UUID, message Message) error {
	tokens, err := g.findTokens(ctx, employeeID)
	if err != nil {
		return err
	}
	var failures []error
	isDelivered := false
	// One request per token, because Gorush masks the tokens in its logs.
	for _, token := range tokens {
		err := g.postNotification(ctx, newGorushNotification(token, message))
		isDelivered = isDelivered || err == nil
		if errors.Is(err, errInvalidToken) {
			err = g.deleteToken(ctx, token.Token)
		}
		failures = append(failures, err)
	}
	if isDelivered {
		return nil
	}
	return errors.Join(failures...)
}

func newGorushNotification(token model.PushToken, message Message) map[string]any {
	notification := map[string]any{
		"tokens": []string{token.Token}, "title": message.Title, "message": message.Body, "data": message.Data,
		"priority": "high", "sound": "default",
	}
	if token.Platform == string(api.PushPlatformIos) {
		notification["platform"] = platformIOS
		// Only for iOS: to FCM, a topic is a broadcast.
		notification["topic"] = token.AppID
		notification["collapse_id"] = message.ID
	} else {
		notification["platform"] = platformAndroid
		notification["android"] = map[string]any{"notification": map[string]any{"channel_id": androidChannelID, "tag": message.ID}}
	}
	return notification
}

func (g gorushGateway) postNotification(ctx context.Context, notification map[string]any) error {
	body, err := json.Marshal(map[string]any{"notifications": []any{notification}})
	if err != nil {
		return err
	}
	endpoint, err := url.JoinPath(g.relayURL, "api/push")
	if err != nil {
		return errors.New("PUSH_RELAY_URL is not a URL")
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := g.client.Do(request)
	if err != nil {
		return err
	}
	defer func() { _ = response.Body.Close() }()
	return checkReply(response)
}

func checkReply(response *http.Response) error {
	if response.StatusCode == http.StatusBadRequest {
		return fmt.Errorf("%w: the push relay refused the request with status 400", outbox.ErrPermanent)
	}
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("the push relay answered with status %d", response.StatusCode)
	}
	var reply struct {
		Logs []struct {
			Type  string `json:"type"`
			Error string `json:"error"`
		} `json:"logs"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxReplySize)).Decode(&reply); err != nil {
		return fmt.Errorf("decode the push relay's reply: %w", err)
	}
	for _, entry := range reply.Logs {
		if entry.Type != "failed-push" {
			continue
		}
		if slices.ContainsFunc(invalidTokenReasons, func(reason string) bool { return strings.Contains(entry.Error, reason) }) {
			return errInvalidToken
		}
		return fmt.Errorf("the push relay could not deliver: %s", entry.Error)
	}
	return nil
}
