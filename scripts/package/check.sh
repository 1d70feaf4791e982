#!/usr/bin/env bash
# Packs the project, installs the tarball outside the checkout, and uses the server that it starts.
set -euo pipefail
checkout=$PWD
folder=$(mktemp -d)
trap 'jobs -p | xargs -r kill; wait; rm -rf "$folder"' EXIT
fail() { echo "The package is broken: $1" >&2 && exit 1; }

cp package.json "$folder/before.json"
npm pack --loglevel=warn --pack-destination "$folder"
cmp -s package.json "$folder/before.json" || fail 'packing left package.json changed.'

cd "$folder"
npm install --global --prefix . ./rime-*.tgz
[ ! -e lib/node_modules/rime/node_modules/react-native ] || fail 'it installs React Native.'

PORT=0 bin/rime >log &
until address=$(grep -so 'http://.*' log); do
  kill -0 $! || fail 'the server did not start.'
  sleep 0.5
done
call() { curl --fail --silent --show-error --globoff --compressed "$address$1" "${@:2}"; }

account='{"handle":"packed","password":"cold water 4 degrees"}'
token=$(call /api/auth/signup --data "$account" | node -p 'JSON.parse(fs.readFileSync(0)).token')
as_user() { call "$1" --header "Authorization: Bearer $token" --data @- >/dev/null; }
as_user /api/billing/purchase <<<'{"plan":"monthly"}'
# A logo goes through sharp, which loads only now.
logo=$(base64 <"$checkout/assets/images/icon.png" | tr -d '\n')
as_user /api/groups <<<'{"id":"'$(node -p 'crypto.randomUUID()')'","name":"Packed","logo":"'$logo'"}'

cd "$checkout/dist/web"
call /plans | cmp - index.html
# npm leaves some names out of a tarball, and the fonts are in a folder called node_modules.
find . -type f | while read -r file; do call "${file#.}" | cmp - "$file"; done
headers=$(call "/$(ls _expo/static/js/web/index-*.js | head -1)" --dump-header - --output /dev/null)
[[ $headers == *immutable* && $headers == *gzip* ]] || fail 'the script is not cached and compressed.'
echo 'The package installs, starts and serves the web app.'
