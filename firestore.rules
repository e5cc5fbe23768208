rules_version = '2';

// Only the functions write, through the Admin SDK, which these rules do not restrict.
// Whatever is not allowed here is denied, including all access to jobs and usage.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    match /accounts/{userId} {
      allow get: if isOwner(userId);
    }

    match /entitlements/{userId} {
      allow get: if isOwner(userId);
    }
  }
}
