#!/usr/bin/env bash
# Makes sure that there is a Swift toolchain for scripts/test-swift.sh. Without one on PATH it installs Debian 13's into
# a chroot (3.4 GB; needs root and apt). Running it again does nothing.
set -euo pipefail

root="${SWIFT_ROOT:-${XDG_CACHE_HOME:-$HOME/.cache}/physical-blocker/swift-root}"

# Runs a command in the chroot. The mounts are private to it and vanish with it.
# Usage: in_swift_root <folder to show as /mnt> <command...>
in_swift_root() {
	# shellcheck disable=SC2016
	unshare --mount bash -ec '
		mount -t proc proc "$1/proc"
		mount --rbind /dev "$1/dev"
		mount --bind "$2" "$1/mnt"
		exec chroot "$1" env --chdir=/mnt --unset=TMPDIR HOME=/root LC_ALL=C.UTF-8 PATH=/usr/sbin:/usr/bin "${@:3}"
	' in_swift_root "$root" "$@"
}

has_swift_root() {
	[ -d "$root" ] && [ "$(dpkg-query --admindir="$root/var/lib/dpkg" -Wf '${db:Status-Status}' swiftlang 2>/dev/null)" = installed ]
}

install_swift_root() {
	if [ "$(id -u)" != 0 ] || ! command -v apt-get >/dev/null; then
		echo 'Put Swift 6 on PATH (https://www.swift.org/install), or run this as root on Debian or Ubuntu.' >&2
		exit 1
	fi
	mkdir -p "$root"
	exec 9>"$root.lock"
	flock 9
	export DEBIAN_FRONTEND=noninteractive
	if ! command -v debootstrap >/dev/null; then
		apt-get update
		apt-get install -y --no-install-recommends debootstrap
	fi
	# debootstrap removes its working folder only when it has finished.
	if [ ! -x "$root/usr/bin/apt-get" ] || [ -d "$root/debootstrap" ]; then
		debootstrap --variant=minbase trixie "$root"
	fi
	in_swift_root "$root/tmp" sh -ec 'dpkg --configure -a
		apt-get update
		apt-get install -y --no-install-recommends swiftlang libc6-dev libstdc++-14-dev tzdata
		apt-get clean'
}

if [ "${BASH_SOURCE[0]}" = "$0" ] && ! command -v swift >/dev/null && ! has_swift_root; then
	install_swift_root
fi
