import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_in_parallel(*functions, write_delay_seconds=0.03):
    """Start `functions` together, each on its own connection, and return their results.

    Every write is delayed, so that code which reads and then writes without a lock loses the race.
    """
    barrier = Barrier(len(functions))

    def delay_write(execute, sql, *args):
        if sql.startswith(("INSERT", "UPDATE")):
            time.sleep(write_delay_seconds)
        return execute(sql, *args)

    def run_function(function):
        barrier.wait()
        try:
            with connection.execute_wrapper(delay_write):
                return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
