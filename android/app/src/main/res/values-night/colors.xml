<resources>
    <color name="background">#1C2238</color>
    <color name="accent">#7FB3FF</color>
</resources>
