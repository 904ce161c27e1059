<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds replace this file with the one in src/debug. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
</network-security-config>
