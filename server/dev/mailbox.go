package main

import (
	"context"
	"fmt"
	"sync"

	"sitehour/server/internal/mail"
)

type storedMail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// printingMailbox is a mail.Mailer that prints each message and keeps it in memory.
type printingMailbox struct {
	mutex    sync.Mutex
	messages []storedMail
}

func (m *printingMailbox) Send(_ context.Context, message mail.Message) error {
	html, err := message.RenderHTML()
	if err != nil {
		return err
	}
	stored := storedMail{To: message.To, Subject: message.Subject, Text: message.RenderText(), HTML: html}
	fmt.Printf("Mail to %s: %s\n%s\n", stored.To, stored.Subject, stored.Text)

	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, stored)
	return nil
}

// getMessages returns the messages sent to address, or all of them for "".
func (m *printingMailbox) getMessages(address string) []storedMail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []storedMail{}
	for _, message := range m.messages {
		if address == "" || message.To == address {
			messages = append(messages, message)
		}
	}
	return messages
}
