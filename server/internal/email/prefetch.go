package email

import "strings"

// IsPrefetch reports whether userAgent is Apple Mail or Gmail loading images before anybody opens the email.
func IsPrefetch(userAgent string) bool {
	return userAgent == "Mozilla/5.0" || strings.HasSuffix(userAgent, "Edge/12.246 Mozilla/5.0")
}
