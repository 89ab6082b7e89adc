rules_version = '2';

// Only a document's owner can write it. A document with several owners or none, and every
// role and paid feature, is written by Cloud Functions. Whatever is not listed is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function accountOf(uid) {
      return get(/databases/$(database)/documents/users/$(uid)).data;
    }

    // The user document exists only after the server's age check.
    function hasAccount() {
      return request.auth != null && accountOf(request.auth.uid).suspended == false;
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && hasAccount();
    }

    function isMember() {
      return hasAccount() && request.auth.uid in resource.data.memberIds;
    }

    function isAuthorOrModerator() {
      return hasAccount()
        && ('moderator' in accountOf(request.auth.uid).roles || resource.data.authorId == request.auth.uid);
    }

    function hasExactly(fields) {
      return request.resource.data.keys().hasAll(fields) && request.resource.data.keys().hasOnly(fields);
    }

    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }

    match /users/{uid} {
      // Open to a sign-in with no account, which is how an interrupted sign-up is noticed.
      allow get: if request.auth != null && request.auth.uid == uid;

      match /settings/app {
        function isSettings(data) {
          return hasExactly(['version', 'language', 'units', 'aiVoiceOn', 'aiFeedbackOn', 'iconVariant'])
            && data.version == 1
            && data.language in ['auto', 'en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'sv', 'da', 'nb', 'fi',
              'pl', 'cs', 'hu', 'ro', 'el', 'tr', 'ru', 'ja', 'ko', 'zh-Hans']
            && data.units in ['auto', 'km', 'mi']
            && data.aiVoiceOn is bool
            && data.aiFeedbackOn is bool
            && data.iconVariant in ['classic', 'seasonal'];
        }

        allow get: if isOwner(uid);
        allow create, update: if isOwner(uid) && isSettings(request.resource.data);
      }

      match /{serverWritten}/{id} {
        allow read: if serverWritten in ['grids', 'attempts', 'reviewItems', 'friendList', 'blocks', 'inbox', 'producerSeats']
          && isOwner(uid);
      }
    }

    match /profiles/{uid} {
      function isProfile(data) {
        return hasExactly(['version', 'displayName'])
          && data.version == 1
          && isText(data.displayName, 40)
          && data.displayName.matches('[^\\p{Cc}\\x{2028}-\\x{202e}\\x{2066}-\\x{2069}]*')
          && data.displayName.matches('.*[\\pL\\pN\\pS].*');
      }

      allow get: if hasAccount()
        && !exists(/databases/$(database)/documents/users/$(uid)/blocks/$(request.auth.uid));
      allow update: if isOwner(uid) && isProfile(request.resource.data);
    }

    match /{shared}/{id} {
      allow read: if shared in ['friendships', 'groups', 'flights', 'rooms', 'challenges'] && isMember();
    }

    match /{published}/{id} {
      allow read: if published in ['producers', 'drinks', 'venues', 'regions', 'cataloguePacks', 'quizzes']
        && hasAccount();
    }

    match /{moderated}/{id} {
      allow read: if moderated in ['suggestions', 'claims', 'reports'] && isAuthorOrModerator();
    }
  }
}
